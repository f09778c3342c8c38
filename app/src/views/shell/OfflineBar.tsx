import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { useOffline } from '@/hooks/session/useOffline';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles } from '@/theme';

interface OfflineBarProps {
  /** On a wide screen the list stands beside this pane, and its bar speaks for both. */
  besideList?: boolean;
}

/** A strip under a screen's header while the server is out of reach. */
export function OfflineBar({ besideList }: OfflineBarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { wide } = useLayout();
  if (!useOffline() || (besideList && wide)) return null;
  return (
    <Text role="status" aria-live="polite" variant="label" centered style={styles.bar}>
      {t('offline')}
    </Text>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { paddingVertical: space.xs, backgroundColor: colors.selected },
}));
