import { useEffect } from 'react';
import { useStore } from 'zustand';
import { notifier } from '@/device/notifications/notifier';
import { useAlertState } from '@/stores/alertStore';
import { useInFront } from '../session/useInFront';
import { useTabBadges } from '../session/useTabBadges';
import { useEngine } from '../session/useWorkspace';
import { readPermission } from './permission';

/** Keeps what alerts depend on current: whether the app is in front, the permission, and the unread count. */
export function useDeviceSigns(): void {
  const { alerts, link, duty } = useEngine();
  const onDuty = useStore(duty.store, (mine) => mine?.onDuty ?? true);
  const inFront = useInFront();
  const badge = Object.values(useTabBadges()).reduce((sum, count) => sum + count, 0);
  useEffect(() => {
    alerts.attendance.setInFront(inFront);
    // In front, calls show on their own screen and in their tab's count.
    if (inFront) notifier.dismiss(({ callId }) => callId !== undefined).catch(() => {});
    // It may have been changed in the system's settings meanwhile.
    void readPermission();
    return () => alerts.attendance.setInFront(false);
  }, [alerts, inFront]);
  useEffect(() => {
    // Off duty, the icon and the tab's title change only to say that nothing waits.
    if (!onDuty && badge > 0) return;
    useAlertState.setState({ badge });
    notifier.setBadge(badge);
  }, [badge, onDuty]);
  useEffect(
    () =>
      link.on('message:new', (messages) => {
        if (messages.some(({ kind }) => kind !== 'system')) useAlertState.setState({ conversing: true });
      }),
    [link],
  );
}
