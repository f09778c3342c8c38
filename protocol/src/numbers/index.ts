// Imported as `@bpc/protocol/numbers`, which keeps libphonenumber out of the app's first load.
import * as z from 'zod';
import { parseParty } from './parse';

export * from './parse';
export * from './searching';

/** A full number with its country code, normalised to E.164. */
export const businessNumberField = z.string().transform((text, context) => {
  const party = parseParty(text);
  if (party?.kind === 'number' && !party.extension) return party.number;
  context.addIssue('Enter the number with its country code, such as +12025550100.');
  return z.NEVER;
});
