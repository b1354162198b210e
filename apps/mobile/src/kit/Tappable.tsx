import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { pressOnSpace } from '../device/space-key';
import { size } from './tokens';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  testID: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a role, a thumb-sized target, and a pressed and a disabled look. */
export function Tappable({ role = 'button', style, pressedStyle, onPress, ...rest }: Props): ReactElement {
  return (
    <Pressable
      {...rest}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      // iOS has no trait for a tab, so VoiceOver would not say that it can be pressed.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (pressedStyle ?? styles.pressed),
        rest.disabled && !rest['aria-busy'] && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
