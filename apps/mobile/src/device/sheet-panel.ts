import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SheetPanelProps {
  /** On a phone, the part that drags. The rest is left to scroll. */
  header: ReactNode;
  /** Shows that it drags, where it does. */
  grip: ReactNode;
  children: ReactNode;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  testID: string;
}
