import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

/** A stored cart that does not fit this is dropped. */
export const cartSchema = z.object({
  lines: z.array(z.object({ bagModelId: z.string(), qty: z.int() })),
});

const initialState: z.infer<typeof cartSchema> = { lines: [] };

export const cartSlice = createSlice({ name: 'cart', initialState, reducers: {} });
