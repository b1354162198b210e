import { formatSides, type Product } from '@luggage/core';

export function modelNote(model: Product): string {
  return `Series ${model.series} · ${formatSides(model)}`;
}
