import { routes } from '@bpc/protocol';
import { useMemo } from 'react';
import { useRequest } from '../session/useRequest';

/** Countries' names by code, in order of name. They come from the server, since a phone's `Intl` has none. */
export function useCountries(): Map<string, string> {
  const { data } = useRequest(routes.listCountries, undefined, { staleTime: Infinity });
  return useMemo(() => new Map(data?.items.map(({ code, name }) => [code, name])), [data]);
}
