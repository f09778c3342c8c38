import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { makeStyles } from '@/theme';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ArchiveHeadingProps {
  total: number;
  unread: number;
  open: boolean;
  onPress: () => void;
}

/** Folds the archived rooms away at the foot of the list. */
export function ArchiveHeading({ total, unread, open, onPress }: ArchiveHeadingProps): ReactElement {
  const { t } = useTranslation('conversations');
  const styles = useStyles();
  const title = t('list.archived', { total });
  const spoken = unread > 0 ? `${title}, ${t('list.unread', { count: unread })}` : title;
  return (
    <Touchable aria-label={spoken} aria-expanded={open} onPress={onPress} style={styles.row}>
      <Text variant="section" tone="secondary" style={styles.title}>
        {title}
      </Text>
      <Badge count={unread} />
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size="sm" tone="secondary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  title: { flex: 1 },
}));
