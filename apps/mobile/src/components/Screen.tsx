import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useUser } from '../data/auth';
import { TABS, useAppNavigation } from '../data/navigation';
import { ScreenFrame, type ScreenFrameProps } from '../kit/ScreenFrame';
import { OfflineBanner } from './OfflineBanner';

/** The frame of every screen, with the offline banner and, off the tabs, a back button. */
export function Screen({ top, ...frame }: ScreenFrameProps): ReactElement {
  const navigation = useAppNavigation();
  const { name } = useRoute();
  const user = useUser();
  const isTab = TABS.some((tab) => tab === name);
  const goBack = (): void => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(user ? 'Tabs' : 'SignIn');
  };
  return (
    <ScreenFrame
      aboveTabs={isTab}
      onBack={isTab || name === 'SignIn' ? undefined : goBack}
      {...frame}
      top={
        <>
          {top}
          <OfflineBanner />
        </>
      }
    />
  );
}
