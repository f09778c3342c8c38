import type { AlertNote } from '@bpc/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { notifier } from '@/device/notifications/notifier';
import { useAlertState } from '@/stores/alertStore';
import type { Alert } from '@/sync/alerts/alerts';
import { offerToOpen, withdrawOffer } from '@/utils/notify';
import { useOpenMessage } from '../chat/useOpenMessage';
import { useMe } from '../session/useMe';
import { useEngine } from '../session/useWorkspace';
import { useAlertWording } from './useAlertWording';

/** Shows alerts, as toasts in front and as the system's notifications behind, and opens the one that is tapped. */
export function useAlerts(): void {
  const { t } = useTranslation('notifications');
  const { alerts } = useEngine();
  const preferences = useMe()?.user.preferences;
  const word = useAlertWording();
  const openMessage = useOpenMessage();

  const currentPreferences = useEffectEvent(() => preferences);
  const open = useEffectEvent(openMessage);
  const show = useEffectEvent((alert: Alert, inFront: boolean) => {
    const { title, quote, summary } = word(alert);
    const { id, conversationId, threadId, seq } = alert.message;
    const { permission, push, badge } = useAlertState.getState();
    const sound = preferences?.sound ?? false;
    const body = preferences?.showPreviews ? quote : summary;
    const message = { id, conversationId, threadId, seq };
    const note: AlertNote = { type: 'alert', tag: alert.tag, title, body, sound, badge, message };
    if (inFront) {
      const words = alert.reminder ? { title: t('alert.reminder', { text: quote }) } : { title, detail: quote };
      offerToOpen(note, words, () => openMessage(message));
    }
    if (inFront || permission !== 'granted') {
      if (sound) notifier.chime();
    } else if (push !== 'on' || notifier.mergesWithPush) notifier.show(note).catch(() => {});
  });

  useEffect(() => {
    const stop = alerts.start({
      graceMs: notifier.graceMs,
      preferences: () => currentPreferences(),
      show: (alert, inFront) => show(alert, inFront),
      dismiss(isOver) {
        withdrawOffer(isOver);
        notifier.dismiss(isOver).catch(() => {});
      },
    });
    return () => {
      stop();
      withdrawOffer(() => true);
    };
  }, [alerts]);

  useEffect(() => {
    let stop: (() => void) | undefined;
    // A tap that started the app has to wait until the screens can be navigated.
    const timer = setTimeout(() => (stop = notifier.onTap((message) => open(message))));
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, []);
}
