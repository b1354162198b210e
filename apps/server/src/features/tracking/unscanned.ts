import { isUnscanned } from '@luggage/core';
import type { Refusal } from '../../errors';
import { carrierUnavailable } from '../../ports/guard';
import type { Services } from '../../services';
import { parcelsOf } from '../trips/queries';
import type { ParcelRow } from '../trips/tables';
import { askCarrier } from './ask-carrier';

/** Stored tracking can be two hours old, so the carrier is asked afresh. Throws `refusal` at any scan. */
export async function confirmUnscanned(
  services: Services,
  tripId: string,
  refusal: Refusal,
): Promise<ParcelRow[]> {
  const answered = await askCarrier(services, [tripId]);
  const current = await parcelsOf(services, [tripId]);
  if (!isUnscanned(current)) throw refusal;
  if (!answered.has(tripId)) throw carrierUnavailable();
  return current;
}
