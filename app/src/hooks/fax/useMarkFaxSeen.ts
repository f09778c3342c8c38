import { type Fax, faxTag, routes } from '@bpc/protocol';
import { useEffect } from 'react';
import { notifier } from '@/device/notifications/notifier';
import { useOffline } from '../session/useOffline';
import { useApi } from '../session/useWorkspace';
import { useInView } from '../shell/useInView';

/** A fax counts as seen once its screen is in front of me, and then needs no notification. */
export function useMarkFaxSeen({ id, seen }: Fax): void {
  const api = useApi();
  const [looking, offline] = [useInView(), useOffline()];
  useEffect(() => {
    if (!looking) return;
    notifier.dismiss(({ tag }) => tag === faxTag(id)).catch(() => {});
    // After a failure the badge stays, and the next look tries again.
    if (!seen && !offline) api.call(routes.markFaxSeen, { params: { id } }).catch(() => {});
  }, [api, id, seen, looking, offline]);
}
