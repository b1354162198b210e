import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const rescheduleScreens: ScreenSpec[] = [
  {
    name: 'Reschedule',
    path: 'trips/:tripId/collection/:to',
    title: 'Change collection',
    component: lazyScreen(async () => (await import('./RescheduleScreen')).RescheduleScreen),
  },
  {
    name: 'DropoffLocations',
    path: 'trips/:tripId/locations',
    title: 'Drop-off locations',
    component: lazyScreen(async () => (await import('./DropoffLocationsScreen')).DropoffLocationsScreen),
  },
];
