import { routes } from '@bpc/protocol';
import { type ReactElement, useEffect } from 'react';
import { Transport } from '@/api/transport';
import { useRoomEngine } from '@/hooks/meetingRoom/useRoomEngine';
import { amendPass, readPass } from '@/sync/meetings/guestPass';
import type { Ending } from '@/sync/meetings/visit';
import { MeetingRoomView } from './MeetingRoomView';

interface GuestVisitProps {
  serverUrl: string;
  code: string;
  title: string;
  onEnd: (ending: Ending) => void;
}

/** A guest's time in the lobby and the room, under the name on their pass. */
export function GuestVisit({ serverUrl, code, title, onEnd }: GuestVisitProps): ReactElement {
  const { name = '', ticket: kept, switches } = readPass(code);
  async function getTicket(): Promise<string> {
    if (kept) return kept;
    const { ticket } = await new Transport(serverUrl).send(routes.enterLobby, { params: { code }, body: { name } });
    amendPass(code, { ticket });
    return ticket;
  }
  const engine = useRoomEngine({ serverUrl, getTicket, switches, onEnd });
  useEffect(() => engine.store.subscribe(({ chosen }) => amendPass(code, { switches: chosen })), [engine, code]);
  return <MeetingRoomView engine={engine} myName={name} title={title} joinUrl={`${serverUrl}/join/${code}`} />;
}
