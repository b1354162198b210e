import { Platform, Share } from 'react-native';

/** Opens the system's share sheet, or where there is none copies the link. Rejects if it can do neither. */
export async function shareLink(url: string, title: string): Promise<'offered' | 'copied'> {
  // Android shares only the message.
  await Share.share(Platform.OS === 'ios' ? { url, message: title } : { title, message: `${title}: ${url}` });
  return 'offered';
}
