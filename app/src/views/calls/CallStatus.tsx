import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Stopwatch } from '@/components/calls/Stopwatch';
import { Text } from '@/components/common/Text';
import type { OwnCall } from '@/stores/callStore';
import { makeStyles, type Tone } from '@/theme';

interface CallStatusProps {
  call: OwnCall;
  tone: Tone;
}

function statusOf({ record, seated, sound }: OwnCall): 'dialing' | 'ringing' | 'connecting' | 'held' | undefined {
  if (!record) return 'dialing';
  if (!seated) return 'connecting';
  if (record.state === 'dialing' || record.state === 'ringing' || record.state === 'held') return record.state;
  return sound === 'connected' ? undefined : 'connecting';
}

/** How far the call has come, and its timer once it is answered. */
export function CallStatus({ call, tone }: CallStatusProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const styles = useStyles();
  const status = statusOf(call);
  return (
    <View style={styles.line}>
      {status && (
        <Text aria-live="polite" tone={tone}>
          {t(`status.${status}`)}
        </Text>
      )}
      {call.answeredAt !== undefined && <Stopwatch since={call.answeredAt} tone={tone} />}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({ line: { flexDirection: 'row', gap: space.sm } }));
