import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const tripScreens: ScreenSpec[] = [
  {
    name: 'TripDetail',
    path: 'trips/:tripId',
    title: 'Trip',
    component: lazyScreen(async () => (await import('./TripDetailScreen')).TripDetailScreen),
  },
  {
    name: 'ParcelTracking',
    path: 'trips/:tripId/parcels/:parcelId',
    title: 'Tracking',
    component: lazyScreen(async () => (await import('./ParcelTrackingScreen')).ParcelTrackingScreen),
  },
];
