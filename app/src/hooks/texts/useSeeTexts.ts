import { routes, type SmsMessage, textThreadPath } from '@bpc/protocol';
import { useEffect } from 'react';
import { useOffline } from '../session/useOffline';
import { useApi, useEngine } from '../session/useWorkspace';
import { useInView } from '../shell/useInView';

/** While I look at a thread, its texts count as seen, and it does not alert. */
export function useSeeTexts(party: string, texts: SmsMessage[] | undefined): void {
  const api = useApi();
  const { alerts } = useEngine();
  const offline = useOffline();
  const looking = useInView();
  const upTo = texts?.some(({ seen }) => !seen) ? texts[0]?.id : undefined;
  useEffect(() => (looking ? alerts.showPage(textThreadPath(party)) : undefined), [alerts, looking, party]);
  useEffect(() => {
    // After a failure the badge stays, and the next look tries again.
    if (looking && !offline && upTo) api.call(routes.markTextsSeen, { body: { with: party, upTo } }).catch(() => {});
  }, [api, looking, offline, party, upTo]);
}
