import { z } from 'zod';
import { LIMITS } from '../values/limits';
import { formatCents } from '../values/money';
import { SIDE_FIELDS, sizeProblem } from '../values/parcel-size';
import { hundredths, type MeasureUnit, readMeasure } from '../values/typed-numbers';
import { id, optional, printedLine, yesOrNo } from './fields';

const WEIGHT = `Weight must be from ${LIMITS.minWeightLb} to ${LIMITS.maxWeightLb} lb`;
const SIDE = `Each side must be more than 0 and at most ${LIMITS.maxSideIn} in`;
const VALUE = `Declared value must be from $0.00 to ${formatCents(LIMITS.maxDeclaredValueCents)}`;

/** A number, or text as a person would type it. Either is kept to two decimal places. */
function measure(
  unit: MeasureUnit,
  min: number,
  max: number,
  message: string,
): z.ZodType<number, number | string> {
  return z.preprocess(
    (given: number | string, context) => {
      if (typeof given === 'number') return hundredths(given) / 100;
      if (typeof given !== 'string') return given;
      const reading = readMeasure(given, unit);
      if (reading.ok) return reading.value;
      context.addIssue(reading.message);
      return z.NEVER;
    },
    z.number(message).min(min, message).max(max, message),
  );
}

const side = measure('in', 0.01, LIMITS.maxSideIn, SIDE);
export const packaging = z.enum(['box', 'case'], 'Say whether this is a box or a case');

const everyParcel = {
  nickname: optional(printedLine(LIMITS.nicknameLength)),
  weightLb: measure('lb', LIMITS.minWeightLb, LIMITS.maxWeightLb, WEIGHT),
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
  .superRefine(
    (parcel, context) => {
      const message = sizeProblem(parcel);
      if (message) context.addIssue({ code: 'custom', message, path: ['lengthIn'] });
    },
    // As soon as the three sides are known, whatever else is missing.
    { when: ({ issues }) => !issues.some(({ path }) => SIDE_FIELDS.some((name) => name === path?.[0])) },
  );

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
