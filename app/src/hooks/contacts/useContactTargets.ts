import { searchedDigits } from '@bpc/protocol/numbers';
import type { CallTarget } from '../calls/callTarget';
import { useMe } from '../session/useMe';
import { useContactPages } from './useContactPages';

/** Each number of the contacts that a search finds. A search by digits keeps only the numbers that have them. */
export function useContactTargets(query: string): CallTarget[] {
  const enabled = query.trim() !== '';
  const { data } = useContactPages(query, { enabled });
  const digits = searchedDigits(query, useMe()?.organisation.country ?? '');
  const fits = (number: string): boolean =>
    !digits ||
    digits.starts.some((start) => number.startsWith(start)) ||
    (digits.end !== undefined && number.endsWith(digits.end));
  return ((enabled && data?.contacts) || []).flatMap(({ id, name, company, numbers }) =>
    numbers
      .filter(({ number }) => fits(number) || name.startsWith(query.trim()))
      .map(({ number, extension, label }) => ({
        key: [id, number, extension].join(),
        to: number,
        name,
        number,
        extension,
        about: [label, company !== name && company].filter(Boolean).join(' · '),
      })),
  );
}
