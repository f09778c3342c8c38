import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { fixedShapeTextScale, makeStyles } from '@/theme';

interface TabButtonProps {
  label: string;
  icon: IconName;
  count: number;
  selected: boolean;
  /** Shares a row's width with its siblings. */
  stretch: boolean;
  onPress: () => void;
}

/** One tab of the bar or the rail, with its badge. */
export function TabButton({ label, icon, count, selected, stretch, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const tone = selected ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count > 0 ? t('unread', { name: label, count }) : label}
      onPress={onPress}
      style={[styles.tab, stretch && styles.stretch, selected && styles.selected]}
    >
      <Icon name={icon} size="lg" tone={tone} />
      <Text variant="tiny" tone={tone} numberOfLines={1} maxFontSizeMultiplier={fixedShapeTextScale}>
        {label}
      </Text>
      <View style={styles.badge}>
        <Badge count={count} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  tab: {
    minHeight: size.header,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    borderRadius: radius.sm,
  },
  stretch: { flex: 1 },
  selected: { backgroundColor: colors.selected },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: space.xs },
}));
