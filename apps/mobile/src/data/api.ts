import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Failure } from './failure';

const TAGS = [
  'Trips',
  'Addresses',
  'OwnedBags',
  'Products',
  'Orders',
  'Passkeys',
  'Admin',
  'Account',
] as const;
export type Tag = (typeof TAGS)[number];

/** The app's one cache. Each topic's file adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  // Otherwise one slow request would hold back every reload.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
