import { plainCharacters } from './text';

export type Reading = { ok: true; value: number } | { ok: false; message: string };
export type MeasureUnit = 'lb' | 'in';

const ASK = {
  lb: 'Enter the weight, like 40, 40.5 or 18 kg',
  in: 'Enter the length, like 20, 20 1/2 or 52 cm',
  usd: 'Enter an amount in dollars, like 250 or 1,250.00',
};

/** How many pounds or inches each unit is. The first is the field's own, and may be left out. */
const UNITS: Record<MeasureUnit, [name: RegExp, worth: number][]> = {
  lb: [
    [/^(lbs?|pounds?|#|)$/, 1],
    [/^(oz|ounces?)$/, 1 / 16],
    [/^(kgs?|kilos?|kilograms?)$/, 1 / 0.45359237],
    [/^(g|grams?)$/, 1 / 453.59237],
  ],
  in: [
    [/^(in|inch|inches|["”“]|['’′]{2}|)$/, 1],
    [/^(ft|foot|feet|['’′])$/, 12],
    [/^(cms?|centimet(er|re)s?)$/, 1 / 2.54],
    [/^(mm|millimet(er|re)s?)$/, 1 / 25.4],
    [/^(m|met(er|re)s?)$/, 100 / 2.54],
  ],
};

const LONGEST_TEXT = 40;
const FRACTION = /(?:(\d+)[ -]+)?(\d{1,2})\/(\d{1,2})/;
const DECIMAL = /(\d+[.,]?\d*|[.,]\d+)/;
const QUANTITY = new RegExp(`^(?:${FRACTION.source}|${DECIMAL.source}) ?([a-z#"”“'’′]*)\\.? ?`);
const THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;

/** Lower case, with plain digits, spaces and dashes. `12¼` gives `12 1/4`. */
function plainText(text: string): string {
  return plainCharacters(text.replace(/[¼-¾⅐-⅞]/g, ' $&'))
    .replace(/ ?[/⁄] ?/g, '/')
    .toLowerCase();
}

/** `$1,250.00` gives 125000, with no float involved. */
export function readCents(text: string): Reading {
  const bare = plainText(text)
    .replace(/^(us)?\$|(\$|usd|dollars?)$/g, '')
    .trim();
  const plain = THOUSANDS.test(bare) ? bare.replace(/[, ]/g, '') : bare;
  const [, whole = '', decimals = ''] = /^(\d{0,9})(?:[.,](\d*))?$/.exec(plain) ?? [];
  if (whole === '' && decimals === '') return { ok: false, message: ASK.usd };
  if (decimals.length > 2) {
    const readings = decimals.length === 3 ? `“${bare}” could mean two things. ` : '';
    return { ok: false, message: `${readings}Use at most two decimal places` };
  }
  return { ok: true, value: Number(whole) * 100 + Number(decimals.padEnd(2, '0')) };
}

/** The number and unit that a text begins with, and the text after them. */
function firstQuantity(
  text: string,
  unit: MeasureUnit,
): { amount: number; worth: number; rest: string } | null {
  const match = QUANTITY.exec(text);
  const [, whole = 0, over, under, decimal, name = ''] = match ?? [];
  const worth = UNITS[unit].find(([pattern]) => pattern.test(name))?.[1];
  // `103/4` may be 10 3/4, so only a proper fraction is read.
  if (!match || !worth || Number(over) >= Number(under)) return null;
  const amount = decimal ? Number(decimal.replace(',', '.')) : Number(whole) + Number(over) / Number(under);
  const rest = text.slice(match[0].length);
  return rest && !name ? null : { amount, worth, rest };
}

/** Pounds or inches to two decimal places, from `40,5`, `10 3/4`, `12¼`, `2 lb 8 oz`, `5'10"`, `70 cm` or `23 kg`. */
export function readMeasure(text: string, unit: MeasureUnit): Reading {
  const unread = { ok: false, message: ASK[unit] } as const;
  if (text.length > LONGEST_TEXT) return unread;
  const plain = plainText(text);
  if (/\d,\d{3}(?!\d)/.test(plain))
    return { ok: false, message: `“${plain}” could mean two things. Use a point for decimals, and no comma` };
  const first = firstQuantity(plain, unit);
  if (!first) return unread;
  let total = first.amount * first.worth;
  if (first.rest) {
    const second = firstQuantity(first.rest, unit);
    // Only a remainder may follow, as ounces follow pounds.
    if (!second || second.rest || second.worth >= first.worth) return unread;
    if (second.amount * second.worth >= first.worth) return unread;
    total += second.amount * second.worth;
  }
  return { ok: true, value: hundredths(total) / 100 };
}

/** "23 kg is 50.71 lb", or nothing for text that already shows its value. */
export function conversionNote(text: string, unit: MeasureUnit): string | undefined {
  const reading = readMeasure(text, unit);
  const shown = Number.parseFloat(text.replace(',', '.'));
  return reading.ok && reading.value !== shown ? `${text.trim()} is ${reading.value} ${unit}` : undefined;
}

/** Lengths and weights have two decimal places at most; sums and comparisons use this whole number. */
export function hundredths(measure: number): number {
  return Math.round(measure * 100);
}
