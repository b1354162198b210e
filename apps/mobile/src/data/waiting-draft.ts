import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from './draft-schema';

/** The trip asked for with "Book this". It waits, through sign-up and confirmation if need be, until Home opens the wizard on it. */
export const waitingDraftSlice = createSlice({
  name: 'waitingDraft',
  initialState: null as Draft | null,
  reducers: { draftWaits: (_waiting, { payload }: PayloadAction<Draft | null>) => payload },
});

export const { draftWaits } = waitingDraftSlice.actions;
