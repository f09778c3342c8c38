import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { makeStyles } from '@/theme';
import { NewChatView } from '@/views/conversations/NewChatView';
import { ScreenTop } from '@/views/conversations/ScreenTop';

export function NewConversationScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard style={styles.page}>
      <ScreenTop title={t('titles.NewConversation')} />
      <View style={[styles.column, { paddingBottom: bottom }]}>
        <NewChatView />
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ colors, size }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
}));
