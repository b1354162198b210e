/** The business clock: real time, unless the sandbox has moved it. Token lifetimes and timeouts do not use it. */
export class Clock {
  offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.offsetMs);
  }
}
