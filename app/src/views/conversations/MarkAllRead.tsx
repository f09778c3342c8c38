import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useEngine } from '@/hooks/session/useWorkspace';
import { makeStyles } from '@/theme';

/** Heads the Unread tab, and clears it, offline too. */
export function MarkAllRead(): ReactElement | null {
  const { t } = useTranslation('inbox', { keyPrefix: 'unread' });
  const styles = useStyles();
  const { conversations, readMarks } = useEngine();
  const byId = useStore(conversations.store, (state) => state.byId);
  const unread = [...byId.values()].filter(({ unreadCount }) => unreadCount > 0);
  if (unread.length === 0) return null;
  const markAll = (): void => {
    for (const { id } of unread) readMarks.markConversationRead(id);
  };
  return (
    <View style={styles.row}>
      <Text variant="small" tone="secondary" style={styles.count}>
        {t('count', { count: unread.length })}
      </Text>
      <Button compact variant="link" icon="checkmark-done" label={t('markAll')} onPress={markAll} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.sm + space.md, paddingRight: space.md },
  count: { flex: 1 },
}));
