import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** Some proxies forward `203.0.113.7:51234` or `[2001:db8::7]:51234`. */
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\])(?::\d+)?$/;

/** What limits count a caller by: an IPv4 address or an IPv6 /64, since one home has a whole /64. */
export function networkOf({ ip }: Pick<FastifyRequest, 'ip'>): string {
  const [, ipv4, ipv6] = WITH_PORT.exec(ip) ?? [];
  return normalizeIP(ipv4 ?? ipv6 ?? ip, 64);
}
