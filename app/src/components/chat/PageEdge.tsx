import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Button } from '../common/Button';
import { LoadingState } from '../common/LoadingState';
import { Text } from '../common/Text';

interface PageEdgeProps {
  failed: boolean;
  onRetry: () => void;
}

/** Where the loaded messages end and more are to come. */
export function PageEdge({ failed, onRetry }: PageEdgeProps): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const styles = useStyles();
  if (!failed) return <LoadingState />;
  return (
    <View style={styles.edge}>
      <Text variant="caption" tone="secondary">
        {t('moreFailed')}
      </Text>
      <Button compact variant="link" label={t('common:tryAgain')} onPress={onRetry} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  edge: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', padding: space.md },
}));
