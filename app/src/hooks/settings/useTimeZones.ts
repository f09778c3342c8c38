import { routes } from '@bpc/protocol';
import { useMemo } from 'react';
import { timeZoneChoices } from '@/utils/places';
import { useRequest } from '../session/useRequest';

/** The time zones to pick from, the current one among them. */
export function useTimeZones(current: string): ReturnType<typeof timeZoneChoices> {
  const known = useRequest(routes.listTimeZones, undefined, { staleTime: Infinity }).data?.items;
  return useMemo(() => timeZoneChoices([current, ...(known ?? [])]), [current, known]);
}
