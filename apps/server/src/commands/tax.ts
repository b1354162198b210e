import { isContinental, stateCode } from '@luggage/core';
import { z } from 'zod';
import { listTaxRates, saveTaxRate } from '../features/taxes/rates';
import { printTable } from './table';
import { parse } from './typed-options';
import { withServices } from './with-services';

const PPM_PER_PERCENT = 10_000;
/** Far above any US rate, so that a dropped decimal point is caught. */
const MOST_PERCENT = 25;
const PERCENT = `Give a percentage from 0 to ${MOST_PERCENT} with at most four decimals, like 8.875`;

const ratePpm = z
  .string()
  .overwrite((text) => text.replace(/%\s*$/, '').replace(',', '.').trim())
  .regex(/^(\d+|\d*\.\d{1,4})$/, PERCENT)
  .transform((text) => Math.round(Number(text) * PPM_PER_PERCENT))
  .refine((ppm) => ppm <= MOST_PERCENT * PPM_PER_PERCENT, PERCENT);

const state = z
  .string()
  .overwrite(stateCode)
  .refine(isContinental, 'Name one of the 48 contiguous states or DC, like NY');

const taxOptions = z
  .object({ shipping: ratePpm, goods: ratePpm })
  .partial()
  .refine((rates) => Object.keys(rates).length > 0, 'Give --shipping, --goods or both');

function show(rates: Awaited<ReturnType<typeof listTaxRates>>): void {
  const percent = (ppm: number): string => `${ppm / PPM_PER_PERCENT}%`;
  printTable(
    ['State', 'Shipping', 'Goods'],
    rates.map((rate) => [rate.state, percent(rate.shippingPpm), percent(rate.goodsPpm)]),
  );
}

export async function list(): Promise<void> {
  show(await withServices(listTaxRates));
}

export async function set(typedState: string, typedOptions: object): Promise<void> {
  const { shipping, goods } = parse(taxOptions, typedOptions);
  const rate = { state: parse(state, typedState), shippingPpm: shipping, goodsPpm: goods };
  show(await withServices((services) => saveTaxRate(services, rate)));
}
