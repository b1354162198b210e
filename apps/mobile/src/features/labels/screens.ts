import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

export const labelScreens: ScreenSpec[] = [
  {
    name: 'LabelViewer',
    path: 'trips/:tripId/labels',
    title: 'Labels',
    component: lazyScreen(async () => (await import('./LabelViewerScreen')).LabelViewerScreen),
  },
];
