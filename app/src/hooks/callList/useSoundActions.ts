import { routes } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { confirm } from '@/stores/confirmStore';
import { useApi } from '../session/useWorkspace';

interface SoundActions {
  markHeard: () => void;
  deleteVoicemail: () => void;
  deleteRecording: (recordingId: string) => void;
}

/** What can be done to a call's voicemail and recordings. The server's news of it brings each list up to date. */
export function useSoundActions(id: string): SoundActions {
  const { t } = useTranslation('calls');
  const api = useApi();
  function deleteIfAgreed(title: string, remove: () => Promise<unknown>): void {
    confirm({ title, message: t('sound.permanent'), confirmLabel: t('sound.delete'), destructive: true })
      .then((agreed) => agreed && remove())
      .catch(notifyFailure);
  }
  return {
    markHeard: () => void api.call(routes.markVoicemailHeard, { params: { id } }).catch(notifyFailure),
    deleteVoicemail: () =>
      deleteIfAgreed(t('voicemail.confirm'), () => api.call(routes.deleteVoicemail, { params: { id } })),
    deleteRecording: (recordingId) =>
      deleteIfAgreed(t('recording.confirm'), () =>
        api.call(routes.deleteCallRecording, { params: { id, recordingId } }),
      ),
  };
}
