import { randomInt } from 'node:crypto';
import { sum } from '@luggage/core';

function randomDigits(length: number): number[] {
  return Array.from({ length }, () => randomInt(10));
}

/** `LW`, 15 random digits and a check digit, which weighs them 3, 1, 3, … up to a multiple of ten. */
export function newTrackingNumber(): string {
  const digits = randomDigits(15);
  const weighted = sum(digits.map((digit, at) => (at % 2 === 0 ? 3 * digit : digit)));
  return `LW${digits.join('')}${(10 - (weighted % 10)) % 10}`;
}

export function newConfirmation(): string {
  return `PU${randomDigits(9).join('')}`;
}
