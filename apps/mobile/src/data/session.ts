import type { User } from '@luggage/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'user',
  initialState: null as User | null,
  reducers: {
    /** A different user, or none, empties the whole store. */
    userChanged: (_user, { payload }: PayloadAction<User | null>) => payload,
  },
});

export const { userChanged } = sessionSlice.actions;
