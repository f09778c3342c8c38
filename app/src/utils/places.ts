import { countryCodes } from '@bpc/protocol';

interface Place {
  value: string;
  label: string;
}

export const localTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

// The rest needs parts of Intl that only browsers have.

export const likelyCountry = (): string =>
  new Intl.Locale(Intl.DateTimeFormat().resolvedOptions().locale).maximize().region ?? '';

export function countryChoices(language: string): Place[] {
  const names = new Intl.DisplayNames(language, { type: 'region' });
  return countryCodes
    .map((value) => ({ value, label: names.of(value) ?? value }))
    .sort((a, b) => a.label.localeCompare(b.label, language));
}

/** A phone passes the server's list. */
export function timeZoneChoices(known = Intl.supportedValuesOf('timeZone')): Place[] {
  const zones = new Set([localTimeZone(), 'UTC', ...known]);
  return [...zones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
