import { Platform, type TextInputProps } from 'react-native';

/** Keyboards and autofill hints, to spread onto a field. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

const SECRET = { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false } as const;
export const PASSWORD_INPUT = { ...SECRET, autoComplete: 'current-password' } as const;
export const NEW_PASSWORD_INPUT = {
  ...SECRET,
  autoComplete: 'new-password',
  hint: 'At least 8 characters',
} as const;

export const NAME_INPUT = { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false } as const;

/** The iPhone's decimal pad has no way to a fraction or a unit. */
export const MEASURE_INPUT: Pick<TextInputProps, 'keyboardType' | 'inputMode' | 'autoCorrect'> =
  Platform.OS === 'ios'
    ? { keyboardType: 'numbers-and-punctuation', autoCorrect: false }
    : { inputMode: 'decimal' };
