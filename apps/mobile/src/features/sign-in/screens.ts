import type { ScreenSpec } from '../../data/navigation';
import { lazyScreen } from '../../components/lazy-screen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export const signInScreens: ScreenSpec[] = [
  { name: 'SignIn', path: 'sign-in', title: 'Sign in', component: SignInScreen },
  { name: 'SignUp', path: 'sign-up', title: 'Create account', component: SignUpScreen },
  {
    name: 'ResetPassword',
    path: 'reset-password',
    title: 'Reset password',
    component: lazyScreen(async () => (await import('./ResetPasswordScreen')).ResetPasswordScreen),
  },
];
