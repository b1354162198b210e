/** "$1,234.50". The first `Intl.NumberFormat` loads locale data, which would hold up the app's first screen. */
export function formatCents(cents: number): string {
  const dollars = (Math.abs(cents) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '-' : ''}$${dollars}`;
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** `parts / whole` of an amount, rounded half up in whole numbers so that no cent drifts. */
export function fractionOf(cents: number, parts: number, whole: number): number {
  return Math.floor((2 * cents * parts + whole) / (2 * whole));
}

/** Splits an amount in proportion to weights. The shares always add up to the amount. */
export function allocate(cents: number, weights: readonly number[]): number[] {
  let weightLeft = sum(weights);
  let centsLeft = cents;
  return weights.map((weight) => {
    const share = weightLeft === 0 ? centsLeft : fractionOf(centsLeft, weight, weightLeft);
    weightLeft -= weight;
    centsLeft -= share;
    return share;
  });
}
