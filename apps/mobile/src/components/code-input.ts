import { MAILED_CODE } from '@luggage/core';

/** The field for a code that we e-mailed. */
export const CODE_INPUT = {
  label: 'Code',
  hint: `${MAILED_CODE.digits} digits. It works for ${MAILED_CODE.minutes} minutes`,
  inputMode: 'numeric',
  autoComplete: 'one-time-code',
  autoCorrect: false,
  autoFocus: true,
} as const;
