import type { Preferences } from '../accounts/models';
import type { AttentionEvent } from './attention';
import type { AlertNote } from './push';

/** Something other than a message that may deserve a person's attention, in the server's words. */
export interface Notice extends Pick<AlertNote, 'tag' | 'title' | 'body' | 'callId' | 'ringSeconds'> {
  /** The same each time that this is sent, so that a device alerts once. */
  id: string;
  event: AttentionEvent;
  /** The page that a tap opens, starting with `/app/`. */
  path: string;
  /** Fuller words, for inside the app and for those who have asked for previews. */
  preview?: { title?: string; body?: string };
  /** With this, a device that may not alert loses the earlier alert with the tag. A browser shows these words briefly. */
  parting?: string;
}

/** A notice as it shows outside the app. */
export function noteOf(notice: Notice, { showPreviews, sound }: Preferences, badge?: number): AlertNote {
  const { id: noticeId, tag, path, callId, ringSeconds } = notice;
  const { title, body } = { ...notice, ...(showPreviews && notice.preview) };
  const details = { noticeId, path, callId, ringSeconds };
  return { type: 'alert', tag, title, body, sound: sound || ringSeconds !== undefined, badge, ...details };
}
