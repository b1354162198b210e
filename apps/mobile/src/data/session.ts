import type { User } from '@luggage/core';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A sign-in that the server ended. What its user had begun stays on the device until someone signs in. */
export const endedSignInSchema = z.object({
  userId: z.string(),
  email: z.string(),
  /** Fit to show. */
  reason: z.string(),
});
export type EndedSignIn = z.infer<typeof endedSignInSchema>;

export const signInEnded = createAction<EndedSignIn>('signInEnded');

export const sessionSlice = createSlice({
  name: 'user',
  initialState: null as User | null,
  reducers: {
    /** A different user, or none, empties the whole store. */
    userChanged: (_user, { payload }: PayloadAction<User | null>) => payload,
  },
  extraReducers: (builder) => builder.addCase(signInEnded, () => null),
});

export const { userChanged } = sessionSlice.actions;

export const endedSignInSlice = createSlice({
  name: 'endedSignIn',
  initialState: null as EndedSignIn | null,
  reducers: {},
  extraReducers: (builder) =>
    builder.addCase(signInEnded, (_ended, { payload }) => payload).addCase(userChanged, () => null),
});

/** Whose draft, cart and open payments the store holds. */
export function selectOwnerId(state: {
  user: User | null;
  endedSignIn: EndedSignIn | null;
}): string | undefined {
  return state.user?.id ?? state.endedSignIn?.userId;
}
