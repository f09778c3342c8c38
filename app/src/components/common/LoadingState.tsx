import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { makeStyles, motion, useTheme } from '@/theme';
import { Text } from './Text';

/** A centred spinner where content is on its way. After a long wait, it says what to check. */
export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), motion.patience);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View style={styles.area}>
      <ActivityIndicator aria-label={t('loading')} color={colors.secondaryText} />
      {slow && (
        <Text aria-live="polite" variant="small" tone="secondary" centered>
          {t('slow')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  area: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.xl },
}));
