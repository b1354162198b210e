import type { ScreenSpec } from '../../data/navigation';

export const homeScreens: ScreenSpec[] = [{ name: 'Home', path: '', title: 'Home' }];
