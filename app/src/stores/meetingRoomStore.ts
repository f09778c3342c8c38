import { workStore } from './workStore';

interface MeetingRoomState {
  /** The meeting that this app or tab is in, or is joining. The room's code may still be on its way. */
  meetingId?: string;
  /** True while the room is behind its bar. */
  minimised?: boolean;
}

export const useMeetingRoomStore = workStore<MeetingRoomState>(() => ({}));

/** Without an id, it leaves the meeting. */
export function showMeetingRoom(meetingId: string | undefined): void {
  useMeetingRoomStore.setState({ meetingId, minimised: false });
}
