import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../parts/lazy-screen';
import { titleOnly } from '../../parts/title-only';

export const accountScreens: ScreenSpec[] = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    component: lazyScreen(async () => (await import('./AccountScreen')).AccountScreen),
  },
  { name: 'Profile', path: 'account/profile', title: 'Profile', component: titleOnly('Profile') },
  { name: 'Passkeys', path: 'account/passkeys', title: 'Passkeys', component: titleOnly('Passkeys') },
  { name: 'Support', path: 'support', title: 'Support', component: titleOnly('Support') },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    title: 'Delete account',
    component: titleOnly('Delete account'),
  },
];
