import { z } from 'zod';

/** One line of a person's text. Line breaks, control characters and runs of spaces become one space. */
export function textLine(maxLength: number): z.ZodString {
  return z
    .string('Enter some text')
    .overwrite((text) =>
      text
        .normalize()
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim(),
    )
    .max(maxLength, `Use at most ${maxLength} characters`);
}

export function requiredText(maxLength: number, ask: string): z.ZodType<string, string> {
  return z.string(ask).pipe(textLine(maxLength).min(1, ask));
}

/** Missing and blank both give `null`. */
export function optionalText(
  maxLength: number,
): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodString>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return textLine(maxLength)
    .nullish()
    .transform((text) => text || null);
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
    text
      .trim()
      .replace(/^(\d{1,2}:\d\d):00$/, '$1')
      .padStart(5, '0'),
  )
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give the time as HH:MM');
export const instant = z.iso.datetime({ offset: true });
export const yesOrNo = z.boolean('Give true or false').nullish();
export const nothing = z.object({});

export const emailAddress = z
  .string('Enter your e-mail address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter an e-mail address like name@example.com'));

/** Five digits, or ZIP+4 as `02108-1234`. */
export const zipCode = z
  .string('Enter the ZIP code')
  .overwrite((text) => text.trim().replace(/^(\d{5})[\s–-]*(\d{4})$/, '$1-$2'))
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
});
export type Problem = z.infer<typeof problemSchema>;
