import type { ScreenSpec } from '../../data/navigation';

export const rescheduleScreens: ScreenSpec[] = [
  { name: 'Reschedule', path: 'trips/:tripId/collection/:to', title: 'Change collection' },
  { name: 'DropoffLocations', path: 'trips/:tripId/locations', title: 'Drop-off locations' },
];
