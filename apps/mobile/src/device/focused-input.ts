import { type HostInstance, TextInput } from 'react-native';

/** The input that the on-screen keyboard is typing into. */
export function focusedInput(): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}
