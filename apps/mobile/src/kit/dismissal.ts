import { useState } from 'react';
import { Platform } from 'react-native';

export interface Dismissal {
  /** Closes the overlay that is given this, and then acts. */
  closeThen: (action: () => void) => void;
  closing: boolean;
  onDismiss: () => void;
}

/**
 * For a choice in a dialog or sheet that opens or leaves a screen. iOS presents one thing at a time, and can
 * freeze if the screen changes while the overlay is still going.
 */
export function useDismissal(onClose: () => void): Dismissal {
  const [waiting, setWaiting] = useState<() => void>();
  const finish = (action: () => void): void => {
    setWaiting(undefined);
    onClose();
    action();
  };
  return {
    closeThen: (action) => (Platform.OS === 'ios' ? setWaiting(() => action) : finish(action)),
    closing: waiting !== undefined,
    onDismiss: () => waiting && finish(waiting),
  };
}
