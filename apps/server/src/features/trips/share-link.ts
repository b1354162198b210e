import { randomBytes } from 'node:crypto';
import { addMinutes, LIMITS } from '@luggage/core';
import { eq, sql } from 'drizzle-orm';
import { notFound } from '../../errors';
import type { Services } from '../../services';
import { ownOrigin } from '../../settings';
import { trips, type TripRow } from './tables';

export const trackingPath = (token: string): string => `/track/${token}`;
export const stopPath = (token: string): string => `/copies/${token}/stop`;

/** 128 random bits. In hex, since messaging apps take a last `-` or `_` for punctuation. */
export const newLinkToken = (): string => randomBytes(16).toString('hex');
export const isLinkToken = (text: string): boolean => /^[\da-f]{32}$/.test(text);

export function isPastSharing({ clock }: Services, { endedAt }: Pick<TripRow, 'endedAt'>): boolean {
  return endedAt !== null && addMinutes(endedAt, LIMITS.linkDaysAfterTrip * 24 * 60) <= clock.now();
}

/** `null` if the trip has no tracking link, or its link has ended. */
export function shareUrlOf(services: Services, trip: Pick<TripRow, 'shareToken' | 'endedAt'>): string | null {
  if (!trip.shareToken || isPastSharing(services, trip)) return null;
  return ownOrigin(services.settings) + trackingPath(trip.shareToken);
}

/** The token that the trip has, or else a new one. */
export async function ensureShareToken({ db }: Services, tripId: string): Promise<string> {
  const [trip] = await db.orm
    .update(trips)
    .set({ shareToken: sql`coalesce(${trips.shareToken}, ${newLinkToken()})` })
    .where(eq(trips.id, tripId))
    .returning({ token: trips.shareToken });
  if (!trip?.token) throw notFound('trip');
  return trip.token;
}
