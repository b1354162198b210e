import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** A loopback relay in front of the test database, so that a test can take it away. */
export async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  let open = true;

  const relay = createServer((near) => {
    if (!open) return void near.destroy();
    const far = connect(target);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).on('close', () => sockets.delete(from));
      from.setNoDelay().pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  function cut(how: 'closing' | 'silently') {
    open = false;
    for (const socket of sockets) {
      if (how === 'closing') socket.destroy();
      else socket.unpipe();
    }
  }

  return {
    url: url.href,
    /** `silently` is a host that vanished: its connections stay open, and never answer again. */
    cut,
    restore: () => void (open = true),
    stop: () => (cut('closing'), relay.close()),
  };
}
