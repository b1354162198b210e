import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';

export const labelScreens: ScreenSpec[] = [
  { name: 'LabelViewer', path: 'trips/:tripId/labels', title: 'Labels', component: titleOnly('Labels') },
];
