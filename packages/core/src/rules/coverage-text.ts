import { formatCents } from '../values/money';
import { INCLUDED_LIABILITY_CENTS } from './totals';

/** What a traveller and support both need to know when a bag is lost or damaged. */
export function describeCoverage(bag: { declaredValueCents: number; coverage: boolean }): string {
  const declared = `Declared value ${formatCents(bag.declaredValueCents)}`;
  if (bag.coverage) return `${declared}, with coverage`;
  return `${declared}, without coverage: liability is limited to ${formatCents(INCLUDED_LIABILITY_CENTS)}`;
}
