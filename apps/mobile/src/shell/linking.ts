import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
  type PathConfig,
} from '@react-navigation/native';
import { isWizardStep, type ScreenSpec, wizardAt } from '../data/navigation';
import { signedOutScreens, stackScreens, tabScreens, wizardScreens } from './screens';
import { keepLink } from './waiting-link';

const parse = { justBooked: (text: string) => text === 'true' };

function paths(screens: ScreenSpec[]): Record<string, { path: string; parse: typeof parse }> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, { path, parse }]));
}

/** Web addresses and deep links. A screen opened by its address has Home, or Sign in, behind it. */
export function linkingFor(signedIn: boolean): LinkingOptions<ParamListBase> {
  const screens = {
    ...paths([...signedOutScreens, ...stackScreens]),
    Tabs: { screens: paths(tabScreens) },
    Booking: { screens: paths(wizardScreens) },
  } as Record<string, PathConfig<ParamListBase>>;
  return {
    prefixes: ['luggageshipping://'],
    config: { initialRouteName: signedIn ? 'Tabs' : 'SignIn', screens },
    getStateFromPath(path, config) {
      const state = getStateFromPath(path, config);
      const screen = state && findFocusedRoute(state)?.name;
      if (!screen || signedOutScreens.some(({ name }) => name === screen)) return state;
      const wanted = isWizardStep(screen)
        ? { routes: [{ name: 'Tabs' }, { name: 'Booking', ...wizardAt(screen) }] }
        : getStateFromPath<ParamListBase>(path, { initialRouteName: 'Tabs', screens });
      if (wanted) keepLink(wanted, screen, signedIn);
      return signedIn ? wanted : { routes: [{ name: 'SignIn' }] };
    },
  };
}
