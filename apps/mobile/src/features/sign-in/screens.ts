import type { ScreenSpec } from '../../data/navigation';

export const signInScreens: ScreenSpec[] = [
  { name: 'SignIn', path: 'sign-in', title: 'Sign in' },
  { name: 'SignUp', path: 'sign-up', title: 'Create account' },
  { name: 'ResetPassword', path: 'reset-password', title: 'Reset password' },
];
