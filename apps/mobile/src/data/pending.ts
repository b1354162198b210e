import { problemSchema } from '@luggage/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const refusalSchema = problemSchema.extend({ kind: z.enum(['refused', 'server']) });
/** Why a call has ended without effect. It is of the kind `server` where trying again may work. */
export type CallRefusal = z.infer<typeof refusalSchema>;

const pendingCall = z.object({
  idempotencyKey: z.string(),
  input: z.unknown(),
  /** Where the call was made, so that Home can lead there. */
  screen: z.object({ name: z.string(), params: z.record(z.string(), z.unknown()).optional() }),
  /** Set once the call has failed, until the traveller has been told. */
  refusal: refusalSchema.optional(),
});
export type PendingCall = z.infer<typeof pendingCall>;

/** Keyed calls whose ending the traveller does not know yet, by slot: `<route's name>:<scope>`. */
export const pendingSchema = z.record(z.string(), pendingCall);

const initialState: z.infer<typeof pendingSchema> = {};

export const pendingSlice = createSlice({
  name: 'pending',
  initialState,
  reducers: {
    callOpened(pending, { payload }: PayloadAction<{ slot: string; call: PendingCall }>) {
      pending[payload.slot] = payload.call;
    },
    callRefused(pending, { payload }: PayloadAction<{ slot: string; refusal: CallRefusal }>) {
      const call = pending[payload.slot];
      if (call) call.refusal = payload.refusal;
    },
    callClosed(pending, { payload }: PayloadAction<string>) {
      delete pending[payload];
    },
  },
});

export const { callOpened, callRefused, callClosed } = pendingSlice.actions;

/** Whether a call may still take effect. */
export function isOpen(call: PendingCall | undefined): boolean {
  return !!call && !call.refusal;
}
