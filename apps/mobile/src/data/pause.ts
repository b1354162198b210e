/** Even with no time given, a screen that is ready to be painted goes first. */
export function pause(ms = 0): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}
