/** On a phone, `tel:` links belong to its own dialler. */
export const claimPhoneLinks: (() => void) | undefined = undefined;
