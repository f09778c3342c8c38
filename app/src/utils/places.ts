import { namedCountries } from '@bpc/protocol';

interface Place {
  value: string;
  label: string;
}

export const localTimeZone = (): string => Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Devices know some zones by older names, such as Asia/Calcutta. */
export function isSameZone(...zones: [string, string]): boolean {
  try {
    const [one, other] = zones.map((timeZone) => Intl.DateTimeFormat(undefined, { timeZone }).resolvedOptions());
    return one?.timeZone === other?.timeZone;
  } catch {
    // This device does not know one of them, so that one is not its own.
    return false;
  }
}

export const zoneCity = (timeZone: string): string => timeZone.replace(/.*\//, '').replaceAll('_', ' ');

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
