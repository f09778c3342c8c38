import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { requestCall, useCallStore } from '@/stores/callStore';
import { showMeetingRoom, useMeetingRoomStore } from '@/stores/meetingRoomStore';

interface WaitingCallProps {
  children: ReactNode;
}

function giveUp(): void {
  requestCall(undefined);
  showMeetingRoom(undefined);
}

/** The place of a call or meeting that was asked for before its code had come. */
export function WaitingCall({ children }: WaitingCallProps): ReactElement | null {
  const { t } = useTranslation('liveCall');
  const meetingId = useMeetingRoomStore((state) => state.meetingId);
  if (!useCallStore(({ request }) => request) && !meetingId) return null;
  return (
    <Sheet visible tall title={t(meetingId ? 'status.connecting' : 'call')} onClose={giveUp}>
      {children}
    </Sheet>
  );
}
