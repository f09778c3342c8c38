import type { CallRecord } from '@bpc/protocol';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { CallRow } from '@/components/callList/CallRow';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { makeStyles } from '@/theme';
import { VoicemailCard } from './VoicemailCard';

interface HistoryItemProps {
  record: CallRecord;
  today: number;
  current: boolean;
}

/** A past call, with its voicemail under it. */
export const HistoryItem = memo(function HistoryItem(props: HistoryItemProps): ReactElement {
  const styles = useStyles();
  const goTo = useGoTo();
  const { record } = props;
  return (
    <>
      <CallRow {...props} onOpen={() => goTo('CallDetail', { callId: record.id })} />
      {record.voicemail && (
        <View style={styles.voicemail}>
          <VoicemailCard brief record={record} />
        </View>
      )}
    </>
  );
});

const useStyles = makeStyles(({ space }) => ({
  voicemail: { marginHorizontal: space.lg, marginTop: space.xxs, marginBottom: space.sm },
}));
