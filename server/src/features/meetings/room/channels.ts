import { type Participant, type RoomEvents, roomNamespace } from '@bpc/protocol';
import type { Realtime } from '../../../platform/realtime/realtime';
import type { MeetingRow, SeatRow } from '../tables';

export const seatChannel = ({ id, session }: SeatRow): string => `seat:${id}:${session}`;
/** Those who have been let in. */
export const roomChannel = (meetingId: string): string => `room:${meetingId}`;

export function tell<Event extends keyof RoomEvents>(
  realtime: Realtime,
  to: string[],
  event: Event,
  payload: RoomEvents[Event],
): void {
  realtime.send({ namespace: roomNamespace, type: 'emit', to, event, payload });
}

export function toParticipant({ hostId }: MeetingRow, { id, name, userId, session, ...seat }: SeatRow): Participant {
  const switches = { mic: seat.mic === 1, camera: seat.camera === 1, screen: seat.screen === 1 };
  return { id, name, userId, session, host: userId === hostId, ...switches };
}

export function lobbyOf(seats: SeatRow[]): RoomEvents['lobby'] {
  return seats.filter(({ status }) => status === 'lobby').map(({ id, name }) => ({ id, name }));
}
