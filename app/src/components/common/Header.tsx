import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { largeText, makeStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the Back button. */
  onBack?: () => void;
  /** Sits before the title: an avatar, say. */
  leading?: ReactNode;
  /** Makes the title, with what leads it, a button. */
  titleAction?: { label: string; onPress: () => void };
  actions?: ReactNode;
}

/** The bar above an inner screen. It keeps clear of the status bar by itself. */
export function Header({ title, subtitle, onBack, leading, titleAction, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.row, onBack && styles.rowWithBack]}>
        {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
        <View style={styles.about}>
          {leading && <View style={styles.leading}>{leading}</View>}
          <View style={styles.titles}>
            <Text role="heading" variant="strong" numberOfLines={largeText && !actions ? 2 : 1} style={styles.title}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {subtitle}
              </Text>
            ) : null}
          </View>
          {titleAction && (
            <Touchable
              aria-label={titleAction.label}
              onPress={titleAction.onPress}
              style={[StyleSheet.absoluteFill, styles.target]}
            />
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  bar: { backgroundColor: colors.bar, borderBottomWidth: line.thin, borderColor: colors.border },
  row: {
    minHeight: size.header - line.thin,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  rowWithBack: { paddingLeft: space.xs },
  leading: { marginRight: space.md },
  about: { flex: 1, minHeight: size.touch, flexDirection: 'row', alignItems: 'center', marginRight: space.sm },
  titles: { flex: 1, paddingVertical: space.xs },
  title: { outlineColor: colors.accentText },
  target: { left: -space.sm, borderRadius: radius.sm },
}));
