import { dropSupportDraft } from '../../data/account-support';
import { onSignOut } from '../../data/client';
import type { ScreenSpec } from '../../data/navigation';

// Here, since the screen that wrote the draft may not have been loaded by the time the user leaves.
onSignOut(dropSupportDraft);

export const accountScreens: ScreenSpec[] = [
  { name: 'Account', path: 'account', title: 'Account' },
  { name: 'Profile', path: 'account/profile', title: 'Profile' },
  { name: 'Passkeys', path: 'account/passkeys', title: 'Passkeys' },
  { name: 'Support', path: 'support', title: 'Support' },
  { name: 'DeleteAccount', path: 'account/delete', title: 'Delete account' },
];
