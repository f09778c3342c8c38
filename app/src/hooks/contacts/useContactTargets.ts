import { dialString } from '@bpc/protocol';
import { joinFacts } from '@/i18n/direction';
import { digitsTest } from '@/utils/contactSearch';
import type { CallTarget } from '../calls/callTarget';
import { useMe } from '../session/useMe';
import { type FoundContacts, useFoundContacts } from './useFoundContacts';

/** Each number of the contacts that a search finds. A search by digits keeps only the numbers that have them. */
export function useContactTargets(query: string): FoundContacts & { targets: CallTarget[] } {
  const found = useFoundContacts(query, { enabled: query.trim() !== '' });
  const fits = digitsTest(query, useMe()?.organisation.country ?? '');
  const targets = (found.request.data ?? []).flatMap(({ id, name, company, numbers }) =>
    numbers
      .filter(({ number }) => !fits || fits(number) || name.startsWith(query.trim()))
      .map(({ number, extension, label }) => ({
        key: [id, number, extension].join(),
        to: dialString({ number, extension }),
        name,
        number,
        extension,
        about: joinFacts([label, company !== name && company]),
      })),
  );
  return { ...found, targets };
}
