import { z } from 'zod';
import { cents, plainDate } from './fields';
import { promoCodeText } from './quotes';

export const promoSchema = z
  .object({
    code: promoCodeText,
    percentOff: z.int().min(1).max(100).nullish(),
    amountOffCents: cents.min(1).nullish(),
    appliesTo: z.enum(['trip', 'shop', 'both']),
    validUntil: plainDate,
    maxUses: z.int32().min(0),
    usesPerUser: z.int32().min(1).nullish().describe('Left out, one account may take every use'),
    usedCount: z
      .int32()
      .min(0)
      .nullish()
      .transform((count) => count ?? 0),
  })
  .refine((promo) => (promo.percentOff == null) !== (promo.amountOffCents == null), {
    error: 'Give either a percentage or an amount off',
    path: ['percentOff'],
  });
export type Promo = z.output<typeof promoSchema>;
