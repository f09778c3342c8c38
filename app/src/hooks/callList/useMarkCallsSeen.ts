import { routes } from '@bpc/protocol';
import { useEffect } from 'react';
import { useCallStore } from '@/stores/callStore';
import { useLooking } from '../chat/useLooking';
import { useOffline } from '../session/useOffline';
import { useApi } from '../session/useWorkspace';
import { useCallCounts } from './useCallCounts';

/** While I look at the history, its missed calls count as seen, up to the newest row that it shows. */
export function useMarkCallsSeen(upTo: string | undefined): void {
  const api = useApi();
  const { missed } = useCallCounts();
  const offline = useOffline();
  const covered = useCallStore(({ call, minimised }) => Boolean(call) && !minimised);
  const canMark = useLooking() && !covered && !offline;
  useEffect(() => {
    // After a failure the badge stays, and the next look tries again.
    if (canMark && upTo && missed > 0) api.call(routes.markCallsSeen, { body: { upTo } }).catch(() => {});
  }, [api, canMark, upTo, missed]);
}
