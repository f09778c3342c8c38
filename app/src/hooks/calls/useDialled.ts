import { isEmergencyNumber } from '@bpc/protocol';
import { parseParty } from '@bpc/protocol/numbers';
import { useMe } from '../session/useMe';

/** The number that some typed text would call, if it is a whole one. */
export function useDialled(text: string): string | undefined {
  const country = useMe()?.organisation.country;
  const emergency = isEmergencyNumber(text) ? text.trim() : undefined;
  return emergency ?? parseParty(text, country)?.number;
}
