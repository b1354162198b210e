import type { ScreenSpec } from '../../data/navigation';

export const tripScreens: ScreenSpec[] = [
  { name: 'TripDetail', path: 'trips/:tripId', title: 'Trip' },
  { name: 'ParcelTracking', path: 'trips/:tripId/parcels/:parcelId', title: 'Tracking' },
  { name: 'ShareTrip', path: 'trips/:tripId/share', title: 'Share trip' },
];
