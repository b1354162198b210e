import {
  type Address,
  addressSchema,
  type OwnedBag,
  ownedBagSchema,
  type Product,
  productSchema,
  type Trip,
  tripSchema,
} from '@luggage/core';
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { z } from 'zod';

/** How many trips are kept beyond the first page of each list. */
const UNLISTED_TRIPS = 20;

const ids = z.array(z.string()).optional();

/** All that can be read offline. A list that was never loaded is missing, not empty. */
export const savedSchema = z.object({
  addresses: z.array(addressSchema).optional(),
  ownedBags: z.array(ownedBagSchema).optional(),
  products: z.array(productSchema).optional(),
  /** The one seen last comes first. */
  trips: z.array(tripSchema),
  tripIds: z.object({ active: ids, past: ids }),
});
export type Saved = z.infer<typeof savedSchema>;
export type TripScope = keyof Saved['tripIds'];

const initialState: Saved = { trips: [], tripIds: {} };

/** A list that comes back unchanged is neither drawn nor stored again. */
function keepList<Name extends keyof Saved>(saved: Saved, name: Name, fresh: Saved[Name]): void {
  saved[name] = copyWithStructuralSharing(original(saved)?.[name], fresh);
}

function keepTrips(saved: Saved, fresh: Trip[]): void {
  const freshIds = new Set(fresh.map((trip) => trip.id));
  const listed = new Set(Object.values(saved.tripIds).flat());
  let room = UNLISTED_TRIPS;
  saved.trips = [...fresh, ...saved.trips.filter((trip) => !freshIds.has(trip.id))].filter(
    (trip) => listed.has(trip.id) || room-- > 0,
  );
}

export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {
    addressesSeen(saved, { payload }: PayloadAction<Address[]>) {
      keepList(saved, 'addresses', payload);
    },
    addressSeen(saved, { payload }: PayloadAction<Address>) {
      const index = saved.addresses?.findIndex((address) => address.id === payload.id) ?? -1;
      saved.addresses?.splice(Math.max(index, 0), index < 0 ? 0 : 1, payload);
    },
    addressGone(saved, { payload }: PayloadAction<string>) {
      saved.addresses = saved.addresses?.filter((address) => address.id !== payload);
    },
    ownedBagsSeen(saved, { payload }: PayloadAction<OwnedBag[]>) {
      keepList(saved, 'ownedBags', payload);
    },
    productsSeen(saved, { payload }: PayloadAction<Product[]>) {
      keepList(saved, 'products', payload);
    },
    tripSeen(saved, { payload }: PayloadAction<Trip>) {
      keepTrips(saved, [payload]);
    },
    tripsSeen(saved, { payload }: PayloadAction<{ scope: TripScope; trips: Trip[] }>) {
      saved.tripIds[payload.scope] = payload.trips.map((trip) => trip.id);
      keepTrips(saved, payload.trips);
    },
  },
});

export const { addressesSeen, addressSeen, addressGone, ownedBagsSeen, productsSeen, tripSeen, tripsSeen } =
  savedSlice.actions;
