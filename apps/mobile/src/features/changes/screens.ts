import type { ScreenSpec } from '../../data/navigation';

export const changeScreens: ScreenSpec[] = [
  { name: 'ChangeTrip', path: 'trips/:tripId/change', title: 'Change trip' },
  { name: 'Reschedule', path: 'trips/:tripId/collection/:to', title: 'Change collection' },
  { name: 'DropoffLocations', path: 'trips/:tripId/locations', title: 'Drop-off locations' },
];
