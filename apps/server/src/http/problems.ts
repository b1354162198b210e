import { LIMITS } from '@luggage/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { DatabaseDown } from '../db/driver';
import { Refusal } from '../errors';

function toRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseDown || error.cause instanceof DatabaseDown) {
    return new Refusal(503, 'unavailable', 'We can’t reach our records right now. Try again in a moment');
  }
  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Refusal(413, 'too_large', `The request body may be at most ${LIMITS.bodyBytes} bytes`);
  if (status === 415) return new Refusal(415, 'not_json', 'Send the body as application/json');
  if (status < 500) return new Refusal(status, 'bad_request', error.message);
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again in a moment');
}

export function sendProblem(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal.status >= 500 && refusal !== error) request.log.error({ err: error }, 'Request failed');
  if (refusal.status === 503) reply.header('retry-after', '2');
  void reply.code(refusal.status).type('application/json').send(refusal.problem);
}
