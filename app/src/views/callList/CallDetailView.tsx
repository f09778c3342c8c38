import type { CallRecord } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallerAvatar } from '@/components/callList/CallerAvatar';
import { DirectionIcon } from '@/components/callList/DirectionIcon';
import { SoundCard } from '@/components/callList/SoundCard';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { SettingRow } from '@/components/common/SettingRow';
import { DetailHeading } from '@/components/contacts/DetailHeading';
import { useCallBack } from '@/hooks/callList/useCallBack';
import { useSoundActions } from '@/hooks/callList/useSoundActions';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { useCallerCard } from '@/hooks/customers/useCallerCard';
import { useCoverLine } from '@/hooks/hours/useCoverLine';
import { usePeople } from '@/hooks/session/usePeople';
import { joinFacts } from '@/i18n/direction';
import { outcomeOf } from '@/utils/callOutcome';
import { formatDuration } from '@/utils/duration';
import { fullTime } from '@/utils/listTime';
import { MarkSpamRow } from '../contacts/MarkSpamRow';
import { SaveContactButton } from '../contacts/SaveContactButton';
import { CallerCardView } from '../customers/CallerCardView';
import { CallNoteView } from '../customers/CallNoteView';
import { CallSharing } from '../customers/CallSharing';
import { VoicemailCard } from './VoicemailCard';

interface CallDetailViewProps {
  record: CallRecord;
}

/** All that is known of one call, with its voicemail and my recordings of it. */
export function CallDetailView({ record }: CallDetailViewProps): ReactElement {
  const { t } = useTranslation(['calls', 'liveCall']);

  const placeCall = usePlaceCall();
  const { title, detail, name, isSpam } = useCallerTitle()(record);
  const { position, source } = useCallerCard(record);
  const to = useCallBack(record);
  const { deleteRecording } = useSoundActions(record.id);
  const { direction, startedAt, answeredAt, durationSec, localNumber, via, simulated, recordings } = record;
  const coverLine = useCoverLine(record);
  const viaName = usePeople().get(via?.userId ?? '')?.displayName;
  return (
    <FormScroll>
      <DetailHeading
        picture={<CallerAvatar size="xl" userId={record.remoteUserId} {...{ name, isSpam }} />}
        name={title}
        detail={joinFacts([detail, source])}
        {...{ position, isSpam }}
      />
      {to && (
        <Button
          icon="call-outline"
          label={t(direction === 'inbound' ? 'detail.callBack' : 'detail.callAgain')}
          onPress={() => placeCall(to, title)}
        />
      )}
      <SaveContactButton remote={record} />
      <VoicemailCard record={record} />
      {recordings.map((recording, index) => (
        <SoundCard
          key={recording.id}
          sound={recording}
          title={t('recording.title')}
          name={t('recording.name', { number: index + 1 })}
          onDelete={() => deleteRecording(recording.id)}
        />
      ))}
      <CallerCardView record={record} />
      <CallNoteView record={record} />
      <View>
        <SettingRow
          leading={<DirectionIcon record={record} size="md" />}
          label={t(`outcome.${outcomeOf(record)}`)}
          detail={fullTime(startedAt)}
        />
        {answeredAt && (
          <SettingRow icon="time-outline" label={formatDuration(durationSec)} detail={t('detail.duration')} />
        )}
        {localNumber && (
          <SettingRow icon="briefcase-outline" label={formatNumber(localNumber)} detail={t(`detail.${direction}`)} />
        )}
        {coverLine && <SettingRow icon="moon-outline" label={coverLine} />}
        {via && via.how !== 'cover' && viaName && (
          <SettingRow icon="git-branch-outline" label={t(`detail.${via.how}`, { name: viaName })} />
        )}
        {simulated && (
          <SettingRow icon="flask-outline" label={t('liveCall:simulated')} detail={t('detail.simulated')} />
        )}
        <MarkSpamRow remote={record} />
        <CallSharing record={record} />
      </View>
    </FormScroll>
  );
}
