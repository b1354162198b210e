import { api } from './api';
import { mutation, query } from './endpoints';
import { tripSeen } from './saved';

/** Asks the carrier, so what it learns makes the stored trips stale. */
export const useParcelTracking = query('trackParcel', { keep: () => api.util.invalidateTags(['Trips']) });

export const useTrackTrip = mutation('trackTrip', { keep: tripSeen });
