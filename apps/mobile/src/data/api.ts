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

/** Endpoints are added by the helpers in `endpoints.ts`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: TAGS,
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
