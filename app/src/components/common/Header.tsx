import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the Back button. */
  onBack?: () => void;
  /** Sits before the title: an avatar, say. */
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The bar above an inner screen. It keeps clear of the status bar by itself. */
export function Header({ title, subtitle, onBack, leading, actions }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingTop: top }]}>
      <View style={[styles.row, onBack && styles.rowWithBack]}>
        {onBack && <IconButton icon="chevron-back" label={t('back')} onPress={onBack} />}
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.titles}>
          <Text role="heading" variant="strong" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space, line }) => ({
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
  titles: { flex: 1, marginRight: space.sm },
}));
