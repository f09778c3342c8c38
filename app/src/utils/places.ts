import { namedCountries } from '@bpc/protocol';

interface Place {
  value: string;
  label: string;
}

export const localTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

// The rest needs parts of Intl that only browsers have.

export const likelyCountry = (): string =>
  new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? '';

export function countryChoices(language: string): Place[] {
  return namedCountries(language).map(({ code, name }) => ({ value: code, label: name }));
}

/** A phone passes the server's list. */
export function timeZoneChoices(known = Intl.supportedValuesOf('timeZone')): Place[] {
  const zones = new Set([localTimeZone(), 'UTC', ...known]);
  return [...zones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
