import { z } from 'zod';
import { plainCharacters, tidyLine, withoutEmoji } from '../values/text';

type OptionalText = z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
>;

/** One line of a person's text, without what cannot be seen. */
export function textLine(maxLength: number): z.ZodString {
  return z
    .string('Enter some text')
    .overwrite(tidyLine)
    .max(maxLength, `Use at most ${maxLength} characters`);
}

/** A line that is printed on labels, so emoji are left out too. `fit` may offer a shorter wording. */
export function printedLine(
  maxLength: number,
  fit?: (line: string, maxLength: number) => string | null,
): z.ZodString {
  return z
    .string('Enter some text')
    .overwrite(withoutEmoji)
    .trim()
    .max(maxLength, {
      error({ input }) {
        const shorter = typeof input === 'string' && fit?.(input, maxLength);
        return `Use at most ${maxLength} characters${shorter ? `. “${shorter}” fits` : ''}`;
      },
    });
}

export function required(line: z.ZodString, ask: string): z.ZodType<string, string> {
  return z.string(ask).pipe(line.min(1, ask));
}

/** Missing and blank both give `null`. */
export function optional(line: z.ZodString): OptionalText {
  return line.nullish().transform((text) => text || null);
}

export function requiredText(maxLength: number, ask: string): z.ZodType<string, string> {
  return required(textLine(maxLength), ask);
}

export function optionalText(maxLength: number): OptionalText {
  return optional(textLine(maxLength));
}

/** A token or reference that a program made. */
export const opaque = z
  .string('This value is missing')
  .regex(/^[\x21-\x7e]{1,255}$/, 'This value is not one of ours');

export const id = z.guid('This is not a valid id').toLowerCase();
export const idParams = z.object({ id });
export const cents = z.int('Give the amount in whole cents').min(0).max(2_000_000_000);
export const plainDate = z.iso
  .date('Give the date as YYYY-MM-DD')
  .regex(/^2\d{3}-/, 'Give a date in this century');
/** `9:00` and `09:00:00` both give `09:00`. */
export const clockTime = z
  .string('Give the time as HH:MM')
  .overwrite((text) =>
    plainCharacters(text)
      .replace(/^(\d{1,2}:\d\d):00$/, '$1')
      .padStart(5, '0'),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give the time as HH:MM');
export const instant = z.iso.datetime({ offset: true });
export const yesOrNo = z.boolean('Give true or false').nullish();
export const nothing = z.object({});

const LONGEST_EMAIL = 254;
/** Every character that RFC 5322 allows in a name without quotes, and a domain in any alphabet. */
const EMAIL =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\dß-\ud7ff][a-z\dß-\ud7ff-]*\.)+([a-zß-\ud7ff]{2,}|xn--[a-z\d-]+)$/;

function plainEmail(text: string): string {
  const typed = plainCharacters(text).toLowerCase().replace(/[‘’ʼ]/g, "'");
  if (typed.length > LONGEST_EMAIL || !/[^ -~]/.test(typed) || !EMAIL.test(typed)) return typed;
  const [name, domain] = typed.split('@');
  const url = `http://${domain}`;
  // A phone's URL class has no punycode, so from there the domain goes as typed and the server converts it.
  const host = URL.canParse(url) ? new URL(url).hostname : '';
  return /^[a-z\d.-]+$/.test(host) ? `${name}@${host}` : typed;
}

/** Lower case, with a straight apostrophe and its domain in punycode. */
export const emailAddress = z
  .string('Enter your e-mail address')
  .overwrite(plainEmail)
  .max(LONGEST_EMAIL, `Use at most ${LONGEST_EMAIL} characters`)
  .pipe(z.email({ pattern: EMAIL, error: 'Enter an e-mail address like name@example.com' }));

/** Five digits, or ZIP+4 as `02108-1234`. */
export const zipCode = z
  .string('Enter the ZIP code')
  .overwrite((text) => plainCharacters(text).replace(/^(\d{5})[ -]*(\d{4})$/, '$1-$2'))
  .regex(/^\d{5}(-\d{4})?$/, 'Enter a ZIP code of 5 or 9 digits');

export const pageQuery = z.object({
  cursor: z.union([id, z.literal('')], 'Pass the nextCursor of the page before').optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

/** The body of every 4xx and 5xx. `fields` holds a message for each input at fault, by its dotted path. */
export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  tripId: id.optional().describe('The trip that stands in the way'),
  needsSupport: z.boolean().optional().describe('Only support can settle that trip'),
});
export type Problem = z.infer<typeof problemSchema>;
