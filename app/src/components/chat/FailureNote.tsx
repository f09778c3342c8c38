import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUnsentActions } from '@/hooks/chat/useUnsentActions';
import type { OutboxEntry } from '@/sync/outbox/entry';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface FailureNoteProps {
  entry: OutboxEntry;
  reason: string;
}

/** Why a message was not sent, and what can be done about it. */
export function FailureNote({ entry, reason }: FailureNoteProps): ReactElement {
  const { t } = useTranslation(['chat', 'actions']);
  const styles = useStyles();
  const { retry, takeBack, discard } = useUnsentActions(entry);
  return (
    <View style={styles.note}>
      <Text role="alert" variant="caption" tone="danger" style={styles.reason}>
        {t(entry.action.type === 'edit' ? 'actions:failedEdit.note' : 'message.failed', { reason })}
      </Text>
      <View style={styles.actions}>
        <Button compact variant="link" label={t('message.discard')} onPress={discard} />
        {entry.action.type === 'send' && (
          <Button compact variant="link" label={t('message.takeBack')} onPress={takeBack} />
        )}
        <Button compact variant="secondary" icon="refresh" label={t('message.retry')} onPress={retry} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  note: { alignSelf: 'stretch', paddingTop: space.xs },
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.sm },
}));
