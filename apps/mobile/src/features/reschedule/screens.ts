import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const rescheduleScreens: ScreenSpec[] = [
  {
    name: 'Reschedule',
    path: 'trips/:tripId/collection/:to',
    title: 'Change collection',
    component: titleOnly('Change collection'),
  },
  {
    name: 'DropoffLocations',
    path: 'trips/:tripId/locations',
    title: 'Drop-off locations',
    component: titleOnly('Drop-off locations'),
  },
];
