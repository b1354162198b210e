import { useIsFocused } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useUser } from '../data/auth';
import { useOnline } from '../data/connection';
import { Notice } from '../kit/Notice';

export function OfflineBanner(): ReactElement | null {
  const online = useOnline();
  const focused = useIsFocused();
  const user = useUser();
  if (online || !focused) return null;
  const message = user
    ? 'You’re offline. Quotes, payments and changes are paused until you reconnect.'
    : 'You’re offline. Reconnect to continue.';
  return <Notice pinned kind="warning" icon={WifiOff} message={message} testID="offline-banner" />;
}
