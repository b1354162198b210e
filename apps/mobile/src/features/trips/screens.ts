import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const tripScreens: ScreenSpec[] = [
  { name: 'TripDetail', path: 'trips/:tripId', title: 'Trip', component: titleOnly('Trip') },
  {
    name: 'ParcelTracking',
    path: 'trips/:tripId/parcels/:parcelId',
    title: 'Tracking',
    component: titleOnly('Tracking'),
  },
];
