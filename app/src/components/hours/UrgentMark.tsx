import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** Above a message that was sent as urgent, for everyone to see. */
export function UrgentMark(): ReactElement {
  const { t } = useTranslation('hours');
  const styles = useStyles();
  return (
    <View style={styles.mark}>
      <Icon name="alert-circle" size="sm" tone="danger" />
      <Text variant="caption" weight="semibold" tone="danger">
        {t('urgent.mark')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  mark: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.sm, marginBottom: space.xxs },
}));
