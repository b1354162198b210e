import Constants from 'expo-constants';

/** The server's origin. In development it defaults to the computer that serves the bundle. */
export function serverOrigin(): string {
  const configured = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  if (__DEV__)
    return configured || `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
  if (!configured?.startsWith('https://')) {
    throw new Error('A release build needs EXPO_PUBLIC_API_URL set to an https address');
  }
  return configured;
}
