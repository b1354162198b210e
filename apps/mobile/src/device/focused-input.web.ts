/** A browser keeps the focused input clear of its keyboard by itself. */
export function focusedInput(): null {
  return null;
}
