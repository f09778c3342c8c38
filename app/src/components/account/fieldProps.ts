/** The keypad and autofill for each kind of field. */

const verbatim = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

export const emailInput = { ...verbatim, inputMode: 'email', autoComplete: 'email' } as const;
export const addressInput = { ...verbatim, inputMode: 'url' } as const;
export const nameInput = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' } as const;
export const codeInput = { ...verbatim, autoComplete: 'one-time-code' } as const;
export const newPasswordInput = { ...verbatim, secureTextEntry: true, autoComplete: 'new-password' } as const;
export const currentPasswordInput = { ...newPasswordInput, autoComplete: 'current-password' } as const;
