import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface BannerProps {
  /** For screen readers, if not the title. */
  name?: string;
  title: string;
  detail?: string;
  /** What to do about it. */
  children: ReactNode;
  onDismiss: () => void;
}

/** A card above a list, which stays until it is dealt with or closed. */
export function Banner({ title, name = title, detail, children, onDismiss }: BannerProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  return (
    <View role="region" aria-label={name} style={styles.banner}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="small" tone="secondary">
          {detail}
        </Text>
        <View style={styles.action}>{children}</View>
      </View>
      <IconButton icon="close" label={t('dismiss')} onPress={onDismiss} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    margin: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.lg,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  words: { flex: 1, gap: space.xxs, paddingTop: space.md, paddingBottom: space.sm },
  action: { flexDirection: 'row' },
}));
