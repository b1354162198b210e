import type { Trip } from '@luggage/core';
import type { FastifyReply } from 'fastify';
import type { AttemptAnswer } from '../../checkout/attempts';
import type { Services } from '../../services';
import { getTrip } from './view';

interface TripCall {
  user: { id: string };
  params: { id: string };
  reply: FastifyReply;
}

/** The trip as it stands after an attempt on it, with 202 while that is still running. */
export async function answerWithTrip(
  services: Services,
  call: TripCall,
  attempt: Promise<AttemptAnswer>,
): Promise<Trip> {
  if ((await attempt).running) call.reply.code(202);
  return getTrip(services, call.user.id, call.params.id);
}
