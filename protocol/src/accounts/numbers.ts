import { getCountries, isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';

export const countryCodes = (): string[] => getCountries();

export const countryField = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code): boolean => isSupportedCountry(code), 'Choose a country by its two-letter code, such as GB.');

/** A full number with its country code, normalised to E.164. */
export const businessNumberField = z.string().transform((text, context) => {
  const number = parsePhoneNumberFromString(text, { extract: false });
  if (number?.isPossible()) return number.number;
  context.addIssue('Enter the number with its country code, such as +12025550100.');
  return z.NEVER;
});
