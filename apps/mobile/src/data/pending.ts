import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const pendingCall = z.object({
  idempotencyKey: z.string(),
  input: z.unknown(),
  /** Where the call was made, so that the app can return there after a restart. */
  screen: z.object({ name: z.string(), params: z.record(z.string(), z.unknown()).optional() }),
});
export type PendingCall = z.infer<typeof pendingCall>;

/** Keyed calls that have no definite answer yet, by slot. */
export const pendingSchema = z.record(z.string(), pendingCall);

const initialState: z.infer<typeof pendingSchema> = {};

export const pendingSlice = createSlice({
  name: 'pending',
  initialState,
  reducers: {
    callOpened(pending, { payload }: PayloadAction<{ slot: string; call: PendingCall }>) {
      pending[payload.slot] = payload.call;
    },
    callClosed(pending, { payload }: PayloadAction<string>) {
      delete pending[payload];
    },
  },
});

export const { callOpened, callClosed } = pendingSlice.actions;
