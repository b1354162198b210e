import { userSchema } from '@luggage/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import { type PersistedState, persistReducer, persistStore } from 'redux-persist';
import { api } from './api';
import { cartSchema, cartSlice } from './cart';
import { draftSchema, draftSlice } from './draft';
import { pendingSchema, pendingSlice } from './pending';
import { pickedAddressSlice } from './picked-address';
import { endedSignInSchema, endedSignInSlice, selectOwnerId, sessionSlice, userChanged } from './session';
import { STORAGE_VERSION, upgradeAccount } from './upgrade';
import { waitingDraftSlice } from './waiting-draft';

/** What survives a restart, beside the saved answers. It is written as one record with its user, so no account can read another's. */
const STORED = {
  user: userSchema,
  endedSignIn: endedSignInSchema,
  draft: draftSchema,
  waitingDraft: draftSchema.nullable(),
  cart: cartSchema,
  pending: pendingSchema,
};

const slices = combineSlices(
  api,
  sessionSlice,
  endedSignInSlice,
  draftSlice,
  waitingDraftSlice,
  cartSlice,
  pendingSlice,
  pickedAddressSlice,
);
export type AppState = ReturnType<typeof slices>;

function reducer(state: AppState | undefined, action: UnknownAction): AppState {
  const newOwner = state && userChanged.match(action) && action.payload?.id !== selectOwnerId(state);
  if (!newOwner) return slices(state, action);
  // Only what a visitor asked to book follows them into an account.
  return slices({ api: state.api, waitingDraft: state.user ? null : state.waitingDraft }, action);
}

/** Keeps each stored part that fits its schema. */
function readableSlices(stored: PersistedState): PersistedState {
  if (!stored?._persist) return undefined;
  const slices = upgradeAccount(stored, stored._persist.version);
  const readable = Object.entries(STORED).flatMap(([name, schema]) => {
    const { success, data } = schema.safeParse(slices[name]);
    return success ? [[name, data] as const] : [];
  });
  const state: Partial<AppState> = Object.fromEntries(readable);
  return state.user || state.endedSignIn ? { ...state, _persist: stored._persist } : undefined;
}

export const store = configureStore({
  reducer: persistReducer<AppState, UnknownAction>(
    {
      key: 'account',
      version: STORAGE_VERSION,
      storage: AsyncStorage,
      whitelist: Object.keys(STORED),
      migrate: (stored) => Promise.resolve(stored).then(readableSlices),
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

export const useAppSelector = useSelector.withTypes<AppState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
