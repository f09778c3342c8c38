import { fillPath, type Meeting, routes } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { saveFile } from '@/device/saving';
import { confirm, type Question } from '@/stores/confirmStore';
import { useApi } from '../session/useWorkspace';

interface MeetingActions {
  addToCalendar: () => void;
  cancel: () => void;
  deleteRecording: (recordingId: string) => void;
}

/** What can be done from a meeting's screen. The server's news of it brings the screen up to date. */
export function useMeetingActions({ id, roomName: code }: Meeting): MeetingActions {
  const { t } = useTranslation(['meetings', 'calls']);
  const api = useApi();
  function ifAgreed(question: Question, act: () => Promise<unknown>): void {
    confirm({ ...question, destructive: true })
      .then((agreed) => agreed && act())
      .catch(notifyFailure);
  }
  return {
    addToCalendar() {
      const url = api.serverUrl + fillPath(routes.downloadMeetingCalendar, { code });
      saveFile(url, { id, fileName: 'meeting.ics', mime: 'text/calendar' }).catch(notifyFailure);
    },
    cancel: () =>
      ifAgreed({ title: t('cancel.title'), message: t('cancel.message'), confirmLabel: t('cancel.confirm') }, () =>
        api.call(routes.cancelMeeting, { params: { id } }),
      ),
    deleteRecording: (recordingId) =>
      ifAgreed(
        { title: t('calls:recording.confirm'), message: t('detail.permanent'), confirmLabel: t('calls:sound.delete') },
        () => api.call(routes.deleteMeetingRecording, { params: { id, recordingId } }),
      ),
  };
}
