import { routes } from '@bpc/protocol';
import { t as translate } from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { notifyFailure } from '@/api/describeFailure';
import { ReturnBar } from '@/components/calls/ReturnBar';
import { useRoomEngine } from '@/hooks/meetingRoom/useRoomEngine';
import { usePeople } from '@/hooks/session/usePeople';
import { useRequest } from '@/hooks/session/useRequest';
import { useApi, useMyId } from '@/hooks/session/useWorkspace';
import { useCallStore } from '@/stores/callStore';
import { isVeiled, useLock } from '@/stores/lockStore';
import { showMeetingRoom, useMeetingRoomStore } from '@/stores/meetingRoomStore';
import type { Ending } from '@/sync/meetings/visit';
import { notify } from '@/utils/notify';
import { MeetingRoomView } from './MeetingRoomView';

interface ColleagueVisitProps {
  meetingId: string;
}

function conclude(ending: Ending): void {
  showMeetingRoom(undefined);
  if (ending.reason === 'microphone') useCallStore.setState({ microphoneProblem: ending.problem });
  else if (ending.reason === 'failure') notifyFailure(ending.error);
  else if (ending.reason !== 'left') notify(translate(`meetingRoom:endings.${ending.reason}`));
}

/** A signed-in person's time in a meeting: the room, or the bar that leads back to it. */
export function ColleagueVisit({ meetingId }: ColleagueVisitProps): ReactElement | null {
  const { t } = useTranslation(['meetingRoom', 'liveCall']);
  const api = useApi();
  const params = { id: meetingId };
  const { title, joinUrl } = useRequest(routes.getMeeting, { params }).data ?? {};
  const myName = usePeople().get(useMyId())?.displayName ?? '';
  const minimised = useMeetingRoomStore((state) => state.minimised);
  const veiled = useLock(isVeiled);
  const engine = useRoomEngine({
    serverUrl: api.serverUrl,
    getTicket: async () => (await api.call(routes.joinMeeting, { params })).ticket,
    onEnd: conclude,
  });
  const { room, switches, lobby, isReconnecting } = useStore(engine.store);
  // The meeting must not hear a call that I have taken.
  useEffect(() => useCallStore.subscribe(({ call }) => call && engine.leave()), [engine]);

  if (veiled) return null;
  if (!minimised) {
    const onMinimise = (): void => useMeetingRoomStore.setState({ minimised: true });
    return <MeetingRoomView {...{ engine, myName, title, joinUrl, onMinimise }} />;
  }
  const facts = [
    isReconnecting && t('reconnecting'),
    room?.recordingId && t('liveCall:recording'),
    lobby.length > 0 && t('waitingCount', { count: lobby.length }),
    switches.screen && t('sharing'),
    !switches.mic && t('liveCall:muted'),
    room?.title ?? title,
  ];
  return (
    <ReturnBar
      icon={switches.camera ? 'videocam' : 'videocam-off'}
      label={t('meeting')}
      action={t('back')}
      facts={facts}
      onPress={() => showMeetingRoom(meetingId)}
    />
  );
}
