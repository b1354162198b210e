import type { Position } from '@luggage/core';
import {
  Accuracy,
  getCurrentPositionAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

/** Asks for permission, then for one fix. Either step can hang, so nothing may wait on this. */
export async function findPosition(): Promise<Position | 'denied' | 'unavailable'> {
  try {
    const { status } = await requestForegroundPermissionsAsync();
    if (status !== PermissionStatus.GRANTED) return 'denied';
    const { latitude, longitude } = (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced })).coords;
    return { latitude, longitude };
  } catch {
    return 'unavailable';
  }
}
