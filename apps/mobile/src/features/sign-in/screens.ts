import type { ScreenSpec } from '../../data/navigation';
import { titleOnly } from '../../parts/title-only';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const signInScreens: ScreenSpec[] = [
  { name: 'SignIn', path: 'sign-in', title: 'Sign in', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', title: 'Create account', component: SignUpScreen },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'Reset password',
    component: titleOnly('Reset password'),
  },
];
