import { formatDay } from '@luggage/core';
import type { UnknownAction } from '@reduxjs/toolkit';
import type { Tag } from './api';
import { cartBought } from './cart';
import type { InputOf, OutputOf } from './client';
import { draftCleared } from './draft';
import { tripSeen } from './known-trips';
import { store } from './store';

export type KeyedName =
  | 'payForTrip'
  | 'scheduleTrip'
  | 'changeTrip'
  | 'reschedule'
  | 'placeOrder'
  | 'payBalance'
  | 'changeOrderAddress';
export type RequestOf<Name extends KeyedName> = Omit<InputOf<Name>, 'idempotencyKey'>;

/** What a keyed call means to the app. It holds wherever the traveller is when the call ends. */
export interface KeyedRoute<Name extends KeyedName> {
  /** As in "Your trip payment didn’t go through". */
  what: string;
  /** Reloaded once the call has ended. */
  tags: Tag[];
  /** Stores the answer. A call that is settled by asking about its key has none. */
  keep?: (answer: OutputOf<Name>) => UnknownAction;
  /** Clears away what the call has used up. */
  onSuccess?: (request: RequestOf<Name>) => void;
  /** The toast, worded after `onSuccess`. */
  confirmation: (request: RequestOf<Name>) => string;
}

function clearDraftOf({ params }: { params: { id: string } }): void {
  if (store.getState().draft.rates?.answer.tripId === params.id) store.dispatch(draftCleared());
}

export const KEYED_ROUTES: { [Name in KeyedName]: KeyedRoute<Name> } = {
  payForTrip: {
    what: 'trip payment',
    tags: ['Trips', 'Addresses'],
    keep: tripSeen,
    onSuccess: clearDraftOf,
    confirmation: () => 'Your trip is booked',
  },
  scheduleTrip: {
    what: 'trip schedule',
    tags: ['Trips', 'Addresses'],
    keep: tripSeen,
    onSuccess: clearDraftOf,
    confirmation: () => 'Your trip is scheduled',
  },
  changeTrip: {
    what: 'trip change',
    tags: ['Trips', 'Addresses'],
    keep: tripSeen,
    confirmation: () => 'Your trip is changed',
  },
  reschedule: {
    what: 'collection change',
    tags: ['Trips', 'Addresses'],
    keep: tripSeen,
    confirmation: ({ body }) =>
      body.collection === 'pickup'
        ? `Pickup set for ${formatDay(body.pickupDate)}`
        : `Drop-off set for ${formatDay(body.shipDate)}`,
  },
  placeOrder: {
    what: 'shop payment',
    tags: ['Orders', 'Products', 'Addresses'],
    onSuccess: ({ body }) => void store.dispatch(cartBought(body)),
    confirmation: () =>
      store.getState().cart.lines.length === 0
        ? 'Order placed. Your receipt is on its way'
        : 'Your earlier order is paid. What is in your cart now is not ordered yet',
  },
  payBalance: {
    what: 'balance payment',
    tags: ['Orders'],
    confirmation: () => 'Balance paid. Your receipt is on its way',
  },
  changeOrderAddress: {
    what: 'address change',
    tags: ['Orders'],
    confirmation: () => 'Your order has its new address',
  },
};

export function slotOf(name: KeyedName, scope = ''): string {
  return `${name}:${scope}`;
}

export function nameInSlot(slot: string): KeyedName {
  return slot.split(':')[0] as KeyedName;
}
