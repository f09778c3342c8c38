import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '@/theme';
import { Text } from '../common/Text';

const limit = limits.messageLength;
const shownFrom = limit * 0.9;

interface LengthCounterProps {
  length: number;
}

/** Counts characters near the limit, and says why Send is off past it. */
export function LengthCounter({ length }: LengthCounterProps): ReactElement | null {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  if (length < shownFrom) return null;
  const over = length > limit;
  return (
    <Text variant="caption" tone={over ? 'danger' : 'secondary'} role={over ? 'alert' : undefined} style={styles.count}>
      {over ? t('tooLong', { count: length - limit, limit }) : t('counter', { length, limit })}
    </Text>
  );
}

const useStyles = makeStyles(({ space }) => ({
  count: { alignSelf: 'flex-end', paddingHorizontal: space.lg, paddingBottom: space.xs },
}));
