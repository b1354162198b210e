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
