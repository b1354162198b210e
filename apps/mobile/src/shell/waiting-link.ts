import type {
  NavigationContainerRef,
  NavigationState,
  ParamListBase,
  PartialState,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { store } from '../data/store';

type LinkState = PartialState<NavigationState>;

/** The last link to a screen that needs an account. One that was `shown` is kept in case its sign-in has run out. */
let link: { state: LinkState; screen: string; shown: boolean } | undefined;

export function keepLink(state: LinkState, screen: string, shown: boolean): void {
  link = screen === 'Home' ? undefined : { state, screen, shown };
}

/** Opens that link on signing in. */
export function useWaitingLink(navigation: NavigationContainerRef<ParamListBase>, signedIn: boolean): void {
  useEffect(() => {
    if (!signedIn) {
      if (link?.shown) link = store.getState().endedSignIn ? { ...link, shown: false } : undefined;
      return undefined;
    }
    if (link && !link.shown) {
      navigation.resetRoot(link.state);
      link = undefined;
    }
    return navigation.addListener('state', () => {
      const movedOn = !!store.getState().user && navigation.getCurrentRoute()?.name !== link?.screen;
      if (movedOn) link = undefined;
    });
  }, [navigation, signedIn]);
}
