import type { KeyboardEvent } from 'react';

/** react-native-web answers the space bar on buttons only, not on checkboxes, radios or switches. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ' || event.repeat) return;
      event.preventDefault();
      press();
    },
  };
}
