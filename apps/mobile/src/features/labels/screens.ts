import type { ScreenSpec } from '../../data/navigation';

export const labelScreens: ScreenSpec[] = [
  { name: 'LabelViewer', path: 'trips/:tripId/labels', title: 'Labels' },
];
