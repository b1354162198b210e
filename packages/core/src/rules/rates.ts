import type { QuotedTrip, SavingAdvice, ServicePrice } from '../contract/quotes';
import { formatCents } from '../values/money';
import { byArrival, isLate, type ShippingOption } from './recommendation';

export interface RankedQuote<Option> {
  quote: Option;
  cheapest: boolean;
  fastest: boolean;
  /** Another service costs less and arrives no later. */
  outdone: boolean;
}

/**
 * Cheapest first, and the late ones last. Of those on time, one is the cheapest and one the fastest: a tie goes to
 * the sooner or the cheaper.
 */
export function rankQuotes<Option extends ShippingOption>(quotes: readonly Option[]): RankedQuote<Option>[] {
  const byPrice = [...quotes].sort(
    (one, other) =>
      Number(isLate(one)) - Number(isLate(other)) ||
      one.totalCents - other.totalCents ||
      byArrival(one, other),
  );
  const [fastest] = [...byPrice].sort(byArrival);
  return byPrice.map((quote, at) => ({
    quote,
    cheapest: at === 0,
    fastest: quote === fastest,
    outdone: quotes.some((other) => other.totalCents < quote.totalCents && byArrival(other, quote) <= 0),
  }));
}

/** "$61.20 a bag", or "$61.20 to $140.05 a bag". One bag has just the one price, its total. */
export function perParcelText({ parcels }: ServicePrice): string | undefined {
  if (parcels.length === 1) return undefined;
  const rates = parcels.map((parcel) => parcel.rateCents);
  const ends = new Set([Math.min(...rates), Math.max(...rates)]);
  return `${[...ends].map(formatCents).join(' to ')} a bag`;
}

/** "3 lb lighter avoids the weight fee and saves $64.22" */
export function adviceText({ action, avoids, savingCents }: SavingAdvice): string {
  return `${action} ${avoids ? `avoids ${avoids} and ` : ''}saves ${formatCents(savingCents)}`;
}

/** Goes by the time since the answer came, so the device's clock need not agree with the server's. */
export function secondsLeft({ quotes, quotedAt }: QuotedTrip, elapsedMs: number): number {
  const lifeMs = Date.parse(quotes[0]?.expiresAt ?? quotedAt) - Date.parse(quotedAt);
  return Math.max(0, Math.ceil((lifeMs - Math.max(0, elapsedMs)) / 1000));
}
