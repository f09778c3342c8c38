import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SoundCard } from '@/components/callList/SoundCard';
import { useSoundActions } from '@/hooks/callList/useSoundActions';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';

interface VoicemailCardProps {
  record: CallRecord;
  brief?: boolean;
}

/** A call's voicemail, if it has one. It counts as heard once its sound has started. */
export function VoicemailCard({ record, brief }: VoicemailCardProps): ReactElement | null {
  const { t } = useTranslation('calls', { keyPrefix: 'voicemail' });
  const { markHeard, deleteVoicemail } = useSoundActions(record.id);
  const { title } = useCallerTitle()(record);
  const { voicemail } = record;
  if (!voicemail) return null;
  return (
    <SoundCard
      sound={voicemail}
      title={t('title')}
      name={t('name', { name: title })}
      isNew={!voicemail.heard}
      brief={brief}
      onPlay={voicemail.heard ? undefined : markHeard}
      onDelete={deleteVoicemail}
    />
  );
}
