import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Shows a cross, and says that a press removes it. */
  removable?: boolean;
}

/** A small pill for a picked item or a quick choice, in a full-size touch target. */
export function Chip({ label, onPress, selected, removable }: ChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = removable ? t('remove', { name: label }) : label;
  return (
    <Touchable feedback="fade" aria-label={name} onPress={onPress} style={styles.target}>
      <View style={[styles.pill, selected && styles.selected]}>
        <Text variant="small" numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {removable && <Icon name="close" size="sm" tone="secondary" />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  target: { minHeight: size.touch, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.round },
  pill: {
    minHeight: size.compact,
    minWidth: size.touch,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));
