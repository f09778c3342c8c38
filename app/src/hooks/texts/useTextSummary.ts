import { routes } from '@bpc/protocol';
import { useRequest } from '../session/useRequest';

/** How many texts I have not seen, and whether I have any at all. */
export function useTextSummary(): { unseen: number; any: boolean } {
  const { data } = useRequest(routes.summariseTexts, undefined, { keep: true, staleTime: Infinity });
  return data ?? { unseen: 0, any: false };
}
