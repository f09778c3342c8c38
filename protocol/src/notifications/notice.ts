import type { Preferences } from '../accounts/models';
import type { Notice } from './noticeSchema';
import type { AlertNote } from './push';

/** A notice as it shows outside the app. */
export function noteOf(notice: Notice, { showPreviews, sound }: Preferences, badge?: number): AlertNote {
  const { id: noticeId, tag, path, callId, ringSeconds } = notice;
  const { title, body } = { ...notice, ...(showPreviews && notice.preview) };
  const details = { noticeId, path, callId, ringSeconds };
  return { type: 'alert', tag, title, body, sound: sound || ringSeconds !== undefined, badge, ...details };
}
