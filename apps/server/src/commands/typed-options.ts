import { readCents, readMeasure, type Reading } from '@luggage/core';
import { z } from 'zod';
import { invalid, type Refusal } from '../errors';

/** Text that one of core's readers turns into a number. */
function typed(read: (text: string) => Reading): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = read(text);
    if (reading.ok) return reading.value;
    context.addIssue(reading.message);
    return z.NEVER;
  });
}

const MOST_DOLLARS = 100_000;
const MOST_MEASURE = 999;
const ABOVE_ZERO = 'Must be more than 0';

export const dollars = typed(readCents).pipe(
  z
    .number()
    .min(1, ABOVE_ZERO)
    .max(MOST_DOLLARS * 100, `Must be at most ${MOST_DOLLARS} dollars`),
);

export function measure(unit: 'lb' | 'in'): z.ZodType<number, string> {
  return typed((text) => readMeasure(text, unit)).pipe(
    z.number().positive(ABOVE_ZERO).max(MOST_MEASURE, `Must be at most ${MOST_MEASURE} ${unit}`),
  );
}

export function optionProblem(message: string): Refusal {
  return invalid({ options: message });
}

/** Reads an argument, or all of a command's options. The refusal names every option at fault. */
export function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path: [key], message }) => {
    if (key === undefined) return message;
    const option = `--${String(key).replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
    return key in (input as object) ? `${option}: ${message}` : `${option} is needed`;
  });
  throw optionProblem(lines.join('\n'));
}
