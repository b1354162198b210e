import { createContext } from 'react';
import type { View } from 'react-native';

/** What the `ref` of every input in the kit holds. `focus` also scrolls the input into view. */
export interface Focusable {
  focus: () => void;
}

/** Scrolls the enclosing screen to a view. */
export const RevealContext = createContext<((view: View) => void) | null>(null);
