export function serverOrigin(): string {
  return window.location.origin;
}
