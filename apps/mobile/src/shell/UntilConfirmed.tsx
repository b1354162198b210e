import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../data/store';
import { laterScreen } from './screen-components';
import { signedOutScreens } from './screens';

const ConfirmAddress = laterScreen('ConfirmAddress');

/** Covers each screen that needs an account, so that the one that was asked for shows once the address is confirmed. */
export function UntilConfirmed({ children }: { children: ReactNode }): ReactNode {
  const unconfirmed = useAppSelector((state) => state.user?.emailConfirmed === false);
  return unconfirmed ? <Unconfirmed>{children}</Unconfirmed> : children;
}

function Unconfirmed({ children }: { children: ReactNode }): ReactNode {
  const { name } = useRoute();
  const focused = useIsFocused();
  if (signedOutScreens.some((screen) => screen.name === name)) return children;
  return focused && <ConfirmAddress />;
}
