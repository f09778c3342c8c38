import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CallCover } from '@/components/calls/CallCover';
import type { CallPanel } from '@/hooks/calls/useCallActions';
import { useCallEngine } from '@/hooks/calls/useCallEngine';
import { useRinging } from '@/hooks/calls/useRinging';
import { minimiseCall, useCallStore } from '@/stores/callStore';
import { useLock } from '@/stores/lockStore';
import { useMeetingRoomStore } from '@/stores/meetingRoomStore';
import { LockedCallView } from '../lock/LockedCallView';
import { ColleagueVisit } from '../meetingRoom/ColleagueVisit';
import { ActiveCallView } from './ActiveCallView';
import { CallBar } from './CallBar';
import { IncomingCallView } from './IncomingCallView';
import { LeaveVoicemailView } from './LeaveVoicemailView';
import { MicrophoneProblemView } from './MicrophoneProblemView';
import { OffDutyCallSheet } from './OffDutyCallSheet';

interface Shown {
  label: string;
  page: ReactElement;
  /** What Back and Esc do. They never end, decline or discard anything. */
  leave?: () => void;
}

const closeProblem = (): void => useCallStore.setState({ microphoneProblem: undefined });

/** Runs calls and meetings, and shows the page that matters most. Mounted once, for as long as someone is signed in. */
export function CallHost(): ReactElement {
  const { t } = useTranslation('liveCall');
  const engine = useCallEngine();
  const offer = useStore(engine.offers.store);
  const { call, minimised, voicemail, microphoneProblem, offDuty } = useCallStore();
  const { locked, away } = useLock();
  const meetingId = useMeetingRoomStore((state) => state.meetingId);
  const [opened, setOpened] = useState<{ callId: string; panel?: CallPanel }>();
  useRinging(offer, call);

  // A meeting goes on under the lock, so its key keeps it mounted on both paths.
  const meeting = meetingId && <ColleagueVisit key={meetingId} meetingId={meetingId} />;
  if (locked) {
    // A call that my other device offers is not ringing, and can wait.
    const ringing = offer?.moving ? undefined : offer;
    return (
      <>
        {meeting}
        {(ringing ?? call) && <LockedCallView offer={ringing} call={call} engine={engine} />}
      </>
    );
  }

  function choose(): Shown | undefined {
    if (microphoneProblem) {
      const page = <MicrophoneProblemView problem={microphoneProblem} onClose={closeProblem} />;
      return { label: t('call'), page, leave: closeProblem };
    }
    if (offer) {
      const page = <IncomingCallView record={offer} engine={engine} isBusy={Boolean(call ?? meetingId)} />;
      return { label: t('incoming.title'), page };
    }
    if (call && !minimised) {
      const panel = opened?.callId === call.id ? opened.panel : undefined;
      const setPanel = (next?: CallPanel): void => setOpened({ callId: call.id, panel: next });
      const page = <ActiveCallView key={call.id} {...{ call, engine, panel, setPanel }} />;
      return { label: t('call'), page, leave: () => (panel ? setPanel() : minimiseCall(true)) };
    }
    if (!voicemail) return undefined;
    const page = <LeaveVoicemailView draft={voicemail} leaving={engine.voicemail} />;
    const leave = voicemail.phase === 'offered' ? () => engine.voicemail.leave(false) : undefined;
    return { label: t('voicemail.title'), page, leave };
  }

  const shown = choose();
  return (
    <>
      {offDuty && !shown && <OffDutyCallSheet {...offDuty} />}
      {meeting}
      {call && minimised && !away && <CallBar call={call} />}
      {shown && (
        <CallCover label={shown.label} onLeave={() => shown.leave?.()}>
          {shown.page}
        </CallCover>
      )}
    </>
  );
}
