import { userSchema } from '@luggage/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { type PersistedState, persistReducer, persistStore } from 'redux-persist';
import { readAnswers, writeAnswers } from './answer-cache';
import { api } from './api';
import { cartSchema, cartSlice } from './cart';
import { draftSchema, draftSlice } from './draft';
import { pendingSchema, pendingSlice } from './pending';
import { pickedAddressSlice } from './picked-address';
import { type Saved, savedSlice } from './saved';
import { sessionSlice, userChanged } from './session';

/** Raise this when stored data keeps its shape but changes its meaning. */
const STORAGE_VERSION = 1;

/** What survives a restart, beside the saved answers. It is written as one record with its user, so no account can read another's. */
const STORED = {
  user: userSchema,
  draft: draftSchema,
  cart: cartSchema,
  pending: pendingSchema,
};

const slices = combineSlices(
  api,
  sessionSlice,
  savedSlice,
  draftSlice,
  cartSlice,
  pendingSlice,
  pickedAddressSlice,
);
export type AppState = ReturnType<typeof slices>;

function reducer(state: AppState | undefined, action: UnknownAction): AppState {
  const newUser = userChanged.match(action) && action.payload?.id !== state?.user?.id;
  return slices(newUser ? { api: state?.api } : state, action);
}

let answersOnDisk: Saved | undefined;

/** Keeps each stored part that still fits its schema. */
async function readableParts(stored: PersistedState): Promise<PersistedState> {
  if (stored?._persist?.version !== STORAGE_VERSION) return undefined;
  const parts: Record<string, unknown> = stored;
  const readable = Object.entries(STORED).flatMap(([name, schema]) => {
    const { success, data } = schema.safeParse(parts[name]);
    return success ? [[name, data] as const] : [];
  });
  const state: Partial<AppState> = Object.fromEntries(readable);
  if (!state.user) return undefined;
  answersOnDisk = await readAnswers(state.user.id);
  return { ...state, ...(answersOnDisk && { saved: answersOnDisk }), _persist: stored._persist };
}

export const store = configureStore({
  reducer: persistReducer<AppState, UnknownAction>(
    {
      key: 'account',
      version: STORAGE_VERSION,
      storage: AsyncStorage,
      whitelist: Object.keys(STORED),
      migrate: readableParts,
      // Giving up on a slow read would overwrite an open payment's key.
      timeout: 0,
    },
    reducer,
  ),
  middleware: (defaults) =>
    defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
  devTools: __DEV__,
});

export const persistor = persistStore(store);

store.subscribe(() => {
  const { user, saved, _persist } = store.getState();
  if (!_persist.rehydrated || saved === answersOnDisk) return;
  answersOnDisk = saved;
  writeAnswers(user?.id, saved);
});

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
