import { appScheme, type NewDevice } from '@bpc/protocol';
import { localTimeZone } from '@/utils/places';

// In this order, since each browser also claims to be the ones after it.
const browsers = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };

export function describeDevice(): NewDevice {
  const name = Object.entries(browsers).find(([mark]) => navigator.userAgent.includes(mark))?.[1] ?? '';
  return { platform: 'web', name, timeZone: localTimeZone() };
}

export const openInApp = /Android|iPhone|iPad/.test(navigator.userAgent)
  ? (): void => location.assign(`${appScheme}:/${location.pathname}?server=${encodeURIComponent(location.origin)}`)
  : undefined;
