import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** The trip being put together in the wizard. A stored draft that does not fit this is dropped. */
export const draftSchema = z.object({
  fromAddressId: z.string().nullable(),
  toAddressId: z.string().nullable(),
});

const initialState: z.infer<typeof draftSchema> = { fromAddressId: null, toAddressId: null };

export const draftSlice = createSlice({ name: 'draft', initialState, reducers: {} });
