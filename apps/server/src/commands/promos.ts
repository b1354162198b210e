import { formatCents, plainDate, promoCodeText, promoRefusal, type Promo } from '@luggage/core';
import { z } from 'zod';
import { endPromo, findPromo, listPromos } from '../features/admin/promos';
import { savePromo } from '../features/promos/promos';
import type { Services } from '../services';
import { printTable } from './table';
import { dollars, optionProblem, parse } from './typed-options';
import { withServices } from './with-services';

const promoOptions = z
  .object({
    percent: z
      .string()
      .trim()
      .regex(/^(100|[1-9]\d?) ?%?$/, 'Give a whole percentage from 1 to 100')
      .transform((text) => parseInt(text, 10)),
    amount: dollars,
    for: z
      .string()
      .trim()
      .toLowerCase()
      .pipe(z.enum(['trip', 'shop', 'both'], 'Say trip, shop or both')),
    until: plainDate,
    maxUses: z
      .string()
      .overwrite((text) => text.replace(/[\s,]/g, ''))
      .regex(/^\d{1,9}$/, 'Give a whole number, like 500')
      .transform(Number),
    perUser: z
      .string()
      .overwrite((text) => text.replace(/[\s,]/g, '').toLowerCase())
      .regex(/^(any|[1-9]\d{0,8})$/, 'Give a whole number from 1, or "any" for no limit')
      .transform((text) => (text === 'any' ? null : Number(text))),
  })
  .partial()
  .refine(({ percent, amount }) => !percent || !amount, 'Give --percent or --amount, not both');

function show({ clock }: Services, promos: Promo[]): void {
  printTable(
    ['Code', 'Off', 'For', 'Until', 'Used', 'Per user', 'State'],
    promos.map((promo) => {
      const refusal = promoRefusal({ ...promo, appliesTo: 'both' }, 'trip', clock.now());
      return [
        promo.code,
        promo.amountOffCents ? formatCents(promo.amountOffCents) : `${promo.percentOff}%`,
        promo.appliesTo,
        promo.validUntil,
        `${promo.usedCount} of ${promo.maxUses}`,
        String(promo.usesPerUser ?? 'any'),
        refusal === null ? 'live' : refusal === 'promo_expired' ? 'expired' : 'used up',
      ];
    }),
  );
}

export function list(): Promise<void> {
  return withServices(async (services) => show(services, await listPromos(services)));
}

export function set(typedCode: string, typedOptions: object): Promise<void> {
  const code = parse(promoCodeText, typedCode);
  const options = parse(promoOptions, typedOptions);
  return withServices(async (services) => {
    const before = await findPromo(services, code);
    const discount =
      options.percent || options.amount
        ? { percentOff: options.percent, amountOffCents: options.amount }
        : before;
    const validUntil = options.until ?? before?.validUntil;
    const maxUses = options.maxUses ?? before?.maxUses;
    if (!discount || !validUntil || maxUses === undefined)
      throw optionProblem(`${code} is a new code, so it needs --percent or --amount, --until and --max-uses`);
    const appliesTo = options.for ?? before?.appliesTo ?? 'both';
    const usesPerUser = options.perUser === undefined ? before?.usesPerUser : options.perUser;
    const usedCount = before?.usedCount ?? 0;
    const promo = { ...discount, code, appliesTo, validUntil, maxUses, usesPerUser, usedCount };
    await savePromo(services, promo);
    show(services, [promo]);
  });
}

export function end(typedCode: string): Promise<void> {
  const code = parse(promoCodeText, typedCode);
  return withServices(async (services) => show(services, [await endPromo(services, code)]));
}
