import { type AlertNote, isRing, type Notice, noteOf } from '@bpc/protocol';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { notifier } from '@/device/notifications/notifier';
import { useAlertState } from '@/stores/alertStore';
import type { Alert } from '@/sync/alerts/alerts';
import { offerToOpen, withdrawOffer } from '@/utils/notify';
import { useOpenMessage } from '../chat/useOpenMessage';
import { useMe } from '../session/useMe';
import { useEngine } from '../session/useWorkspace';
import { useOpenPath } from '../shell/useOpenPath';
import { useAlertWording } from './useAlertWording';

/** Sounds an alert in front, and shows it as the system's notification behind, unless a push will. */
function signal(note: AlertNote, inFront: boolean): void {
  const { permission, push } = useAlertState.getState();
  if (inFront || permission !== 'granted') {
    // A call has its ringtone.
    if (note.sound && !isRing(note)) notifier.chime();
  } else if (push !== 'on' || notifier.mergesWithPush) notifier.show(note).catch(() => {});
}

/** Shows alerts, as toasts in front and as the system's notifications behind. */
export function useAlerts(): void {
  const { t } = useTranslation('notifications');
  const { alerts } = useEngine();
  const preferences = useMe()?.user.preferences;
  const word = useAlertWording();
  const openMessage = useOpenMessage();
  const openPath = useOpenPath();

  const currentPreferences = useEffectEvent(() => preferences);
  const show = useEffectEvent((alert: Alert, inFront: boolean) => {
    const { title, quote, summary } = word(alert);
    const { id, conversationId, threadId, seq } = alert.message;
    const { badge } = useAlertState.getState();
    const sound = preferences?.sound ?? false;
    const body = preferences?.showPreviews ? quote : summary;
    const message = { id, conversationId, threadId, seq };
    const note: AlertNote = { type: 'alert', tag: alert.tag, title, body, sound, badge, message };
    if (inFront) {
      const words = alert.reminder ? { title: t('alert.reminder', { text: quote }) } : { title, detail: quote };
      offerToOpen(note, words, () => openMessage(message));
    }
    signal(note, inFront);
  });
  const showNotice = useEffectEvent((notice: Notice, inFront: boolean) => {
    if (!preferences) return;
    const note = noteOf(notice, preferences, useAlertState.getState().badge);
    const { title, body } = { ...notice, ...notice.preview };
    if (inFront) offerToOpen(note, { title, detail: body }, () => openPath(notice.path));
    signal(note, inFront);
  });

  useEffect(() => {
    const stop = alerts.start({
      graceMs: notifier.graceMs,
      preferences: () => currentPreferences(),
      show: (alert, inFront) => show(alert, inFront),
      showNotice: (notice, inFront) => showNotice(notice, inFront),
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
}
