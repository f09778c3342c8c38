import { appScheme, type NewDevice } from '@bpc/protocol';
import { joinFacts } from '@/i18n/direction';
import { localTimeZone } from '@/utils/places';

// In this order, since each also claims to be the ones after it.
const browsers = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const systems = {
  iPhone: 'iPhone',
  iPad: 'iPad',
  Android: 'Android',
  CrOS: 'ChromeOS',
  Windows: 'Windows',
  Mac: 'macOS',
  Linux: 'Linux',
};

const firstClaimed = (names: Record<string, string>): string | undefined =>
  Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];

export function describeDevice(): NewDevice {
  const name = joinFacts([firstClaimed(browsers), firstClaimed(systems)]);
  return { platform: 'web', name, timeZone: localTimeZone() };
}

export const openInApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? (): void => location.assign(`${appScheme}:/${location.pathname}?server=${encodeURIComponent(location.origin)}`)
  : undefined;
