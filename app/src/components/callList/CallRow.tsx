import type { CallRecord } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCallBack } from '@/hooks/callList/useCallBack';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useCoverLine } from '@/hooks/hours/useCoverLine';
import { joinFacts } from '@/i18n/direction';
import { makeStyles } from '@/theme';
import { outcomeOf } from '@/utils/callOutcome';
import { callTime } from '@/utils/callTime';
import { formatDuration } from '@/utils/duration';
import { CallButton } from '../calls/CallButton';
import { Text } from '../common/Text';
import { ListRow } from '../conversations/ListRow';
import { CallerAvatar } from './CallerAvatar';
import { DirectionIcon } from './DirectionIcon';

interface CallRowProps {
  record: CallRecord;
  today: number;
  current: boolean;
  onOpen: () => void;
}

/** Who called, which way, when and for how long. The row opens the call, and its button calls back. */
export function CallRow({ record, today, current, onOpen }: CallRowProps): ReactElement {
  const { t } = useTranslation(['calls', 'liveCall']);
  const styles = useStyles();
  const { title, detail, name, isSpam } = useCallerTitle()(record);
  const to = useCallBack(record);
  const { startedAt, answeredAt, durationSec, simulated, recordings } = record;

  const coverLine = useCoverLine(record);
  const notes = joinFacts([coverLine, simulated && t('liveCall:simulated')]);
  const facts = [
    t(`outcome.${outcomeOf(record)}`),
    callTime(startedAt, today),
    answeredAt && formatDuration(durationSec),
    recordings.length > 0 && t('recorded'),
  ].filter(Boolean);
  return (
    <View>
      <ListRow
        aria-label={[title, joinFacts([detail, notes]), ...facts].filter(Boolean).join(', ')}
        current={current}
        leading={<CallerAvatar userId={record.remoteUserId} {...{ name, isSpam }} />}
        trailing={to && <View style={styles.buttonSpace} />}
        onPress={onOpen}
      >
        <Text numberOfLines={name ? 1 : 2} tone={outcomeOf(record) === 'missed' ? 'danger' : 'primary'}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone={isSpam ? 'danger' : 'secondary'}>
            {detail}
          </Text>
        ) : null}
        <View style={styles.facts}>
          <DirectionIcon record={record} size="xs" />
          <Text variant="caption" tone="secondary" style={styles.words}>
            {joinFacts(facts)}
          </Text>
        </View>
        {notes ? (
          <Text variant="caption" tone="secondary">
            {notes}
          </Text>
        ) : null}
      </ListRow>
      {to && (
        <View style={styles.button}>
          <CallButton to={to} name={title} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  facts: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xxs },
  words: { flex: 1 },
  buttonSpace: { width: space.xl },
  // Over the row and not inside it, since one button may not hold another.
  button: { position: 'absolute', top: '50%', right: space.md, marginTop: -size.touch / 2 },
}));
