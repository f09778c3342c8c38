import { attention, isRing, type Notice, type Preferences } from '@bpc/protocol';
import type { Attendance } from './attendance';
import type { Dismiss } from './readAlerts';
import type { AlertSources } from './sources';
import type { Turns } from './turns';

/** Whatever shows notices to the person. */
export interface NoticeOutlet {
  preferences(): Preferences | undefined;
  /** How long an app in the background holds back, so that a tab in front goes first. */
  graceMs: number;
  showNotice(notice: Notice, inFront: boolean): void;
  dismiss: Dismiss;
}

/** Decides which of the server's notices interrupt the person on this device, and takes a ring down when it stops. */
export function followNotices(
  { userId, link, calls, duty }: AlertSources,
  { attendance, turns }: { attendance: Attendance; turns: Turns },
  outlet: NoticeOutlet,
): (() => void)[] {
  const timers = new Set<ReturnType<typeof setTimeout>>();
  const rungOut = new Set<string>();

  function after(ms: number, work: () => void): void {
    const timer = setTimeout(() => timers.delete(timer) && work(), ms);
    timers.add(timer);
  }

  function stopRing(callId: string): void {
    if (rungOut.has(callId)) return;
    rungOut.add(callId);
    outlet.dismiss((note) => isRing(note) && note.callId === callId);
  }

  async function decide(notice: Notice): Promise<void> {
    const { id, tag, event, callId = '', ringSeconds } = notice;
    const preferences = outlet.preferences();
    const looking = attendance.inFront && attendance.openPath === notice.path;
    const moment = { looking, activeElsewhere: attendance.activeElsewhere };
    if (!preferences || attention({ id: userId, preferences, duty: duty.current() }, moment, event) === 'silent')
      return;
    if (!(await turns.take({ group: tag, key: id, mention: false, seq: 0 }, 0))) return;
    if (ringSeconds) {
      // In front, the call's own screen is the alert.
      if (attendance.inFront || rungOut.has(callId)) return;
      // Word of the end may never come.
      after(ringSeconds * 1000, () => stopRing(callId));
    }
    outlet.showNotice(notice, attendance.inFront);
  }

  return [
    link.on('notice', (notice) => {
      // A notice that fails still shows in its tab's count.
      const consider = (): void => void decide(notice).catch(() => {});
      if (attendance.inFront || !outlet.graceMs) consider();
      else after(outlet.graceMs, consider);
    }),
    calls.listen(({ id, direction, state, voicemail }) => {
      if (direction === 'inbound' && state !== 'ringing') stopRing(id);
      if (voicemail?.heard) outlet.dismiss(({ callId }) => callId === id);
    }),
    () => timers.forEach(clearTimeout),
  ];
}
