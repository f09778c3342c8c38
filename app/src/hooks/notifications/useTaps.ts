import { isRing, routes } from '@bpc/protocol';
import { useEffect, useEffectEvent } from 'react';
import { notifyFailure } from '@/api/describeFailure';
import { notifier } from '@/device/notifications/notifier';
import { requestCall } from '@/stores/callStore';
import type { Tap } from '@/utils/alertDevice';
import { useOpenMessage } from '../chat/useOpenMessage';
import { useApi } from '../session/useWorkspace';
import { useOpenPath } from '../shell/useOpenPath';

/** Acts on a tapped notification: opens what it is about, or answers or declines its call. */
export function useTaps(): void {
  const api = useApi();
  const openMessage = useOpenMessage();
  const openPath = useOpenPath();

  const follow = useEffectEvent(({ note, action }: Tap) => {
    const { message, path, callId: id } = note;
    if (id && action === 'accept') requestCall({ acceptId: id });
    else if (id && action === 'decline') api.call(routes.declineCall, { params: { id } }).catch(notifyFailure);
    else if (message) openMessage(message);
    // A ringing call shows its own screen, over whatever is open.
    else if (path && !isRing(note)) openPath(path);
  });

  useEffect(() => {
    let stop: (() => void) | undefined;
    // A tap that started the app has to wait until the screens can be navigated.
    const timer = setTimeout(() => (stop = notifier.onTap((tap) => follow(tap))));
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, []);
}
