import { z } from 'zod';
import { LIMITS } from '../rules/limits';
import { formatCents } from '../rules/money';
import { sizeProblem } from '../rules/parcel-size';
import { hundredths } from '../rules/typed-numbers';
import { id, optionalText, yesOrNo } from './fields';

const WEIGHT = `Weight must be from ${LIMITS.minWeightLb} to ${LIMITS.maxWeightLb} lb`;
const SIDE = `Each side must be more than 0 and at most ${LIMITS.maxSideIn} in`;
const VALUE = `Declared value must be from $0.00 to ${formatCents(LIMITS.maxDeclaredValueCents)}`;

function measure(min: number, max: number, message: string): z.ZodNumber {
  return z
    .number(message)
    .min(min, message)
    .max(max, message)
    .refine((value) => Math.abs(hundredths(value) - value * 100) < 1e-6, 'Use at most two decimal places');
}

const side = measure(0.01, LIMITS.maxSideIn, SIDE);
export const packaging = z.enum(['box', 'case'], 'Say whether this is a box or a case');

const everyParcel = {
  nickname: optionalText(LIMITS.nicknameLength),
  weightLb: measure(LIMITS.minWeightLb, LIMITS.maxWeightLb, WEIGHT),
  declaredValueCents: z.int(VALUE).min(0, VALUE).max(LIMITS.maxDeclaredValueCents, VALUE),
};

const ownParcel = z
  .object({
    kind: z.literal('own'),
    packaging: packaging.default('box'),
    lengthIn: side,
    widthIn: side,
    heightIn: side,
    coverage: yesOrNo.transform(Boolean),
    ...everyParcel,
  })
  .superRefine((parcel, context) => {
    const message = sizeProblem(parcel);
    if (message) context.addIssue({ code: 'custom', message, path: ['lengthIn'] });
  });

const appBagParcel = z.object({ kind: z.literal('app_bag'), bagModelId: id, ...everyParcel });

export const parcelBody = z.discriminatedUnion(
  'kind',
  [ownParcel, appBagParcel],
  'Choose an app bag or your own',
);
export type ParcelInput = z.output<typeof parcelBody>;

/** A parcel as it was measured for its quote. An app bag has its model's sizes and is always covered. */
export const bagSchema = z.object({
  kind: z.enum(['app_bag', 'own']),
  bagModelId: id.nullable(),
  packaging: packaging.nullable().describe('null for an app bag'),
  nickname: z.string().nullable(),
  lengthIn: z.number(),
  widthIn: z.number(),
  heightIn: z.number(),
  weightLb: z.number(),
  declaredValueCents: z.int(),
  coverage: z.boolean(),
});
export type Bag = z.infer<typeof bagSchema>;
