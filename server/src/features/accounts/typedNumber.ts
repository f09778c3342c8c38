import { Refusal } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';

/** A business number in E.164, from how people in a country type it. */
export function readBusinessNumber(typed: string, country: string): string {
  const party = parseParty(typed, country);
  if (party?.kind === 'number' && !party.extension) return party.number;
  const fault = party?.extension
    ? 'has an extension, which a business number cannot have.'
    : 'is not a full phone number. Give its area code, and for another country + and the country code.';
  throw new Refusal('invalid', `${JSON.stringify(typed.slice(0, 40))} ${fault}`);
}
