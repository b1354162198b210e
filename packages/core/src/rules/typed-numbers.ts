export type Reading = { ok: true; value: number } | { ok: false; message: string };

const UNITS = {
  lb: { suffix: /(lbs?|pounds?)\.?$/, ask: 'Enter the weight in pounds, like 40 or 40.5' },
  in: { suffix: /(inch(es)?|in|["”″])\.?$/, ask: 'Enter the length in inches, like 20 or 20.5' },
  usd: { suffix: /^(us)?\$|(\$|usd|dollars?)$/g, ask: 'Enter an amount in dollars, like 250 or 1,250.00' },
};

const THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;

/** Reads typed text as a whole number of hundredths, so that no float is involved. */
function readHundredths(text: string, unit: keyof typeof UNITS): Reading {
  const { suffix, ask } = UNITS[unit];
  const bare = text.trim().toLowerCase().replace(suffix, '').trim();
  const plain = unit === 'usd' && THOUSANDS.test(bare) ? bare.replace(/[, ]/g, '') : bare;
  const match = /^(\d{0,9})(?:[.,](\d*))?$/.exec(plain);
  const [, whole = '', decimals = ''] = match ?? [];
  if (whole === '' && decimals === '') return { ok: false, message: ask };
  if (decimals.length > 2) {
    const readings = decimals.length === 3 ? `“${bare}” could mean two things. ` : '';
    return { ok: false, message: `${readings}Use at most two decimal places` };
  }
  return { ok: true, value: Number(whole) * 100 + Number(decimals.padEnd(2, '0')) };
}

/** `$1,250.00` gives 125000. */
export function readCents(text: string): Reading {
  return readHundredths(text, 'usd');
}

/** `40,5` and `40.5 lb` give 40.5. */
export function readMeasure(text: string, unit: 'lb' | 'in'): Reading {
  const reading = readHundredths(text, unit);
  return reading.ok ? { ok: true, value: reading.value / 100 } : reading;
}

/** Lengths and weights have two decimal places at most; sums and comparisons use this whole number. */
export function hundredths(measure: number): number {
  return Math.round(measure * 100);
}
