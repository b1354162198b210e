import type { Trip } from '@luggage/core';
import type { ReactElement } from 'react';
import { DropoffCard } from './DropoffCard';
import { PickupCard } from './PickupCard';

/** A trip's pickup or drop-off. A cancelled trip has neither. */
export function CollectionCard({ trip }: { trip: Trip }): ReactElement | null {
  if (trip.status === 'cancelled') return null;
  return trip.collection === 'pickup' ? <PickupCard trip={trip} /> : <DropoffCard trip={trip} />;
}
