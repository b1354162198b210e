import { addMinutes, LIMITS } from '@luggage/core';
import type { Services } from '../../services';
import { ownOrigin } from '../../settings';
import type { TripRow } from './tables';

/** `null` if the trip has no tracking link, or its link has ended. */
export function shareUrlOf(
  { settings, clock }: Services,
  { shareToken, endedAt }: Pick<TripRow, 'shareToken' | 'endedAt'>,
): string | null {
  const isOver = endedAt && addMinutes(endedAt, LIMITS.linkDaysAfterTrip * 24 * 60) <= clock.now();
  return shareToken && !isOver ? `${ownOrigin(settings)}/track/${shareToken}` : null;
}
