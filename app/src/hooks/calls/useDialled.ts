import { isEmergencyNumber, type Party } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';
import { useMe } from '../session/useMe';

/** The number that some typed text would call, if it is a whole one. */
export function useDialled(text: string): Omit<Party, 'kind'> | undefined {
  const country = useMe()?.organisation.country;
  return isEmergencyNumber(text) ? { number: text.trim() } : parseParty(text, country);
}
