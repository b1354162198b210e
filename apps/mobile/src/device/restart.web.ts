/** Starts from Home, since reloading in place would open the broken screen again. */
export function restartApp(): void {
  window.location.assign('/');
}
