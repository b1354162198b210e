import { type OrderLine, orderLineOf, type Product } from '@luggage/core';
import type { CartLine } from '../../data/cart';

/** What can still be bought of a cart, at the catalogue's prices. */
export function linesOnSale(lines: CartLine[], catalogue: Product[] = []): OrderLine[] {
  return lines.flatMap((line) =>
    catalogue.filter(({ id }) => id === line.product.id).map((product) => orderLineOf(product, line.qty)),
  );
}
