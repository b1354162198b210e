import { dropSupportDraft } from '../../data/account-support';
import { onSignOut } from '../../data/client';
import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';

// Here, since the screen that wrote the draft may not have been loaded by the time the user leaves.
onSignOut(dropSupportDraft);

export const ConfirmAddress = lazyScreen(
  async () => (await import('./ConfirmAddressScreen')).ConfirmAddressScreen,
);

export const accountScreens: ScreenSpec[] = [
  {
    name: 'Account',
    path: 'account',
    title: 'Account',
    component: lazyScreen(async () => (await import('./AccountScreen')).AccountScreen),
  },
  {
    name: 'Profile',
    path: 'account/profile',
    title: 'Profile',
    component: lazyScreen(async () => (await import('./ProfileScreen')).ProfileScreen),
  },
  {
    name: 'Passkeys',
    path: 'account/passkeys',
    title: 'Passkeys',
    component: lazyScreen(async () => (await import('./PasskeyListScreen')).PasskeyListScreen),
  },
  {
    name: 'Support',
    path: 'support',
    title: 'Support',
    component: lazyScreen(async () => (await import('./SupportScreen')).SupportScreen),
  },
  {
    name: 'DeleteAccount',
    path: 'account/delete',
    title: 'Delete account',
    component: lazyScreen(async () => (await import('./AccountDeletionScreen')).AccountDeletionScreen),
  },
];
