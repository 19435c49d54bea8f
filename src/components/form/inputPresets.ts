import type { TextFieldProps } from './TextField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and autofill props for each kind of value. Spread one into a field. */
export const INPUT_PRESETS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel', autoComplete: 'tel' },
  identifier: { ...VERBATIM, inputMode: 'email', autoComplete: 'username' },
  currentPassword: { ...VERBATIM, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: {
    ...VERBATIM,
    secureTextEntry: true,
    autoComplete: 'new-password',
    passwordRules: 'minlength: 8; maxlength: 32; required: lower, upper; required: digit;',
  },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code', isMonospaced: true },
  // The decimal keypad has a comma instead of a dot in many regions.
  address: { ...VERBATIM, inputMode: 'url', autoComplete: 'off', isMonospaced: true },
  port: { inputMode: 'numeric', autoComplete: 'off', isMonospaced: true },
  label: {
    autoCapitalize: 'characters',
    autoCorrect: false,
    autoComplete: 'off',
    isMonospaced: true,
  },
} satisfies Record<string, Partial<TextFieldProps>>;
