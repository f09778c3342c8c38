import type { Reaction } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { closeMessageDialog } from '@/hooks/actions/messageDialog';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { joinNames } from '@/i18n/direction';
import { makeStyles } from '@/theme';

interface ReactorsSheetProps {
  reactions: Reaction[];
}

/** Who chose each emoji. */
export function ReactorsSheet({ reactions }: ReactorsSheetProps): ReactElement {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const nameOf = usePersonName();
  return (
    <Sheet visible title={t('reactions.title')} onClose={closeMessageDialog}>
      {reactions.map(({ emoji, userIds }) => (
        <View key={emoji} style={styles.line}>
          <Text variant="emoji">{emoji}</Text>
          <Text style={styles.names}>{joinNames(userIds.map(nameOf))}</Text>
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles(({ space }) => ({
  line: { flexDirection: 'row', gap: space.md },
  names: { flex: 1, paddingTop: space.xs },
}));
