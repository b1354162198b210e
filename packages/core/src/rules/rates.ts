import type { Quote, QuotedTrip, SavingAdvice } from '../contract/quotes';
import { formatCents } from './money';
import { counted } from './text';

export interface RankedQuote {
  quote: Quote;
  cheapest: boolean;
  fastest: boolean;
  /** Another service costs less and arrives no later. */
  outdone: boolean;
}

/** Sorts as text. The end of the day comes after any time of that day. */
function arrival({ estDeliveryDate, dueBy }: Quote): string {
  return `${estDeliveryDate}T${dueBy ?? '24:00'}`;
}

function byArrival(one: Quote, other: Quote): number {
  return Number(arrival(one) > arrival(other)) - Number(arrival(one) < arrival(other));
}

/** Cheapest first. One quote is the cheapest and one the fastest: a tie goes to the sooner or the cheaper. */
export function rankQuotes(quotes: readonly Quote[]): RankedQuote[] {
  const byPrice = [...quotes].sort(
    (one, other) => one.totalCents - other.totalCents || byArrival(one, other),
  );
  const [fastest] = [...byPrice].sort(byArrival);
  return byPrice.map((quote, at) => ({
    quote,
    cheapest: at === 0,
    fastest: quote === fastest,
    outdone: quotes.some((other) => other.totalCents < quote.totalCents && byArrival(other, quote) <= 0),
  }));
}

export function isLate({ spareBusinessDays }: Quote): boolean {
  return spareBusinessDays !== null && spareBusinessDays < 0;
}

/** What to preselect: the recommended service, or else the cheapest that is in time. Never a late one. */
export function suggestedQuote({ quotes, recommendedQuoteId }: QuotedTrip): Quote | undefined {
  const inTime = rankQuotes(quotes.filter((quote) => !isLate(quote)));
  return (inTime.find(({ quote }) => quote.id === recommendedQuoteId) ?? inTime[0])?.quote;
}

/** "2 days to spare", "Arrives that day" or "Too late". Days are business days. */
export function spareWords(quote: Quote, needBy: string): string {
  if (isLate(quote)) return 'Too late';
  if (quote.spareBusinessDays) return `${counted(quote.spareBusinessDays, 'day')} to spare`;
  return quote.estDeliveryDate === needBy ? 'Arrives that day' : 'Arrives the last business day before';
}

/** "$61.20 a bag", or "$61.20 to $140.05 a bag". */
export function perParcelWords({ parcels }: Quote): string {
  const rates = parcels.map((parcel) => parcel.rateCents);
  const ends = new Set([Math.min(...rates), Math.max(...rates)]);
  return `${[...ends].map(formatCents).join(' to ')} a bag`;
}

/** "3 lb lighter avoids the weight fee and saves $64.22" */
export function adviceWords({ action, avoids, savingCents }: SavingAdvice): string {
  return `${action} ${avoids ? `avoids ${avoids} and ` : ''}saves ${formatCents(savingCents)}`;
}

/** Goes by the time since the answer came, so the device's clock need not agree with the server's. */
export function secondsLeft({ quotes, quotedAt }: QuotedTrip, elapsedMs: number): number {
  const lifeMs = Date.parse(quotes[0]?.expiresAt ?? quotedAt) - Date.parse(quotedAt);
  return Math.max(0, Math.ceil((lifeMs - Math.max(0, elapsedMs)) / 1000));
}
