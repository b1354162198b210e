import { type ComponentType, createElement, lazy, useState } from 'react';
import type { ScreenSpec } from '../data/navigation';
import { reloadIfOutdated } from '../device/new-version';
import { HomeScreen } from '../features/home/HomeScreen';
import { SeePricesScreen } from '../features/prices/SeePricesScreen';
import { SignInScreen } from '../features/sign-in/SignInScreen';
import { SignUpScreen } from '../features/sign-in/SignUpScreen';
import type * as LaterScreens from './later-screens';

/** The screens that the app starts on. All that they import is in the web build's first script. */
const FIRST_SCREENS = {
  Home: HomeScreen,
  SeePrices: SeePricesScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
};

let laterScreens: typeof LaterScreens | undefined;

export async function loadLaterScreens(): Promise<typeof LaterScreens> {
  return (laterScreens ??= await import('./later-screens'));
}

/** Suspends if it is opened before its script has come. */
export function laterScreen(name: keyof typeof LaterScreens): ComponentType {
  const loading = lazy(async () => {
    const screens = await loadLaterScreens().catch(() => reloadIfOutdated().then(loadLaterScreens));
    return { default: screens[name] };
  });
  // `lazy` suspends even when the code is here, and React then shows the placeholder for 300 ms.
  return function LaterScreen() {
    const [screen] = useState<ComponentType>(() => laterScreens?.[name] ?? loading);
    return createElement(screen);
  };
}

function isFirstScreen(name: string): name is keyof typeof FIRST_SCREENS {
  return name in FIRST_SCREENS;
}

/** A type error here means that a screen is missing from `later-screens.ts`. */
export function componentOf(name: ScreenSpec['name']): ComponentType {
  return isFirstScreen(name) ? FIRST_SCREENS[name] : laterScreen(name);
}
