import Toast from 'react-native-toast-message';

/** Confirms something that worked. A failure belongs in a `Notice`, which stays. */
export function showToast(message: string): void {
  Toast.show({ type: 'done', text1: message });
}
