import { counted } from '@luggage/core';

/** "15 minutes", "40 seconds". Digits with a colon would read as a time of day. */
export function formatWait(seconds: number): string {
  return seconds < 60 ? counted(seconds, 'second') : counted(Math.ceil(seconds / 60), 'minute');
}
