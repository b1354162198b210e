import { depositOf, formatCents, type Product } from '@luggage/core';

export const SERIES_NAMES = { I: 'Series I', II: 'Series II', accessory: 'Accessories' } as const;

/** "$149", "$149.50" */
export function shelfPrice(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

export function preorderLabel(product: Product): string {
  return `Pre-order: deposit ${shelfPrice(depositOf(product))}`;
}
