import type { ScreenSpec } from '../../data/navigation';
import { HomeScreen } from './HomeScreen';

export const homeScreens: ScreenSpec[] = [{ name: 'Home', path: '', title: 'Home', component: HomeScreen }];
