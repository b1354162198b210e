import { LIMITS } from './limits';
import { hundredths } from './typed-numbers';

export interface Sides {
  lengthIn: number;
  widthIn: number;
  heightIn: number;
}

export const SIDE_FIELDS = ['lengthIn', 'widthIn', 'heightIn'] as const;

/** The longest side counts as the length, whichever field it was typed in. */
export function longestFirst({ lengthIn, widthIn, heightIn }: Sides): [number, number, number] {
  // Not sorted: a quote measures each bag dozens of times while it looks for savings.
  const [long, short] = [Math.max(lengthIn, widthIn), Math.min(lengthIn, widthIn)];
  return [Math.max(long, heightIn), Math.max(short, Math.min(long, heightIn)), Math.min(short, heightIn)];
}

export function lengthPlusGirthIn(sides: Sides): number {
  const [longest, middle, shortest] = longestFirst(sides);
  return (hundredths(longest) + 2 * hundredths(middle) + 2 * hundredths(shortest)) / 100;
}

export function sizeProblem(sides: Sides): string | null {
  const measured = lengthPlusGirthIn(sides);
  return measured > LIMITS.maxLengthPlusGirthIn
    ? `Length plus girth is ${measured} in, and the most we can ship is ${LIMITS.maxLengthPlusGirthIn} in`
    : null;
}

export function formatSides({ lengthIn, widthIn, heightIn }: Sides): string {
  return `${lengthIn} × ${widthIn} × ${heightIn} in`;
}
