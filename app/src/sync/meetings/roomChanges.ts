import type { Room, RoomChange } from '@bpc/protocol';

export const amHost = (room: Room | undefined): boolean =>
  room?.participants.some(({ id, host }) => host && id === room.myId) ?? false;

/** The room one step on. Participants keep their places, so that tiles do not move about. */
function step(room: Room, { rev, participants, goneIds, recordingId, chat, cleared, marks }: RoomChange): Room {
  const present = new Map([...room.participants, ...participants].map((each) => [each.id, each]));
  for (const id of goneIds) present.delete(id);
  return {
    ...room,
    rev,
    recordingId,
    participants: [...present.values()],
    chat: chat.length > 0 ? [...room.chat, ...chat] : room.chat,
    marks: cleared || marks.length > 0 ? [...(cleared ? [] : room.marks), ...marks] : room.marks,
  };
}

/** Applies the changes that follow on from the room, in whatever order they came. The rest lie beyond a gap. */
export function catchUp(from: Room, changes: RoomChange[]): { room: Room; ahead: RoomChange[] } {
  let room = from;
  for (const change of [...changes].sort((a, b) => a.rev - b.rev)) {
    if (change.rev === room.rev + 1) room = step(room, change);
  }
  return { room, ahead: changes.filter(({ rev }) => rev > room.rev) };
}
