// Imported as `@bpc/protocol/numbers`, which keeps libphonenumber out of the app's first load.
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

/** A full number with its country code, normalised to E.164. */
export const businessNumberField = z.string().transform((text, context) => {
  const number = parsePhoneNumberFromString(text, { extract: false });
  if (number?.isPossible()) return number.number;
  context.addIssue('Enter the number with its country code, such as +12025550100.');
  return z.NEVER;
});
