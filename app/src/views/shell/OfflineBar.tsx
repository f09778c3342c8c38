import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { useOffline } from '@/hooks/session/useOffline';
import { makeStyles } from '@/theme';

/** A strip under a screen's header while the server is out of reach. */
export function OfflineBar(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!useOffline()) return null;
  return (
    <Text role="status" aria-live="polite" variant="label" centered style={styles.bar}>
      {t('offline')}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { paddingVertical: space.xs, backgroundColor: colors.selected },
}));
