import { File } from 'expo-file-system';

export function readFile(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}
