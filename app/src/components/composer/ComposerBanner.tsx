import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { keepsFocus } from '@/device/typing';
import { makeStyles } from '@/theme';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface ComposerBannerProps {
  icon?: IconName;
  children: ReactNode;
  action?: ReactNode;
  closeLabel: string;
  onClose: () => void;
}

/** A card above the pill that can be closed. */
export function ComposerBanner({ icon, children, action, closeLabel, onClose }: ComposerBannerProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.banner} {...keepsFocus}>
      {icon && <Icon name={icon} tone="accent" />}
      <View role="status" style={styles.words}>
        {children}
      </View>
      {action}
      <IconButton icon="close" size="md" tone="secondary" label={closeLabel} onPress={onClose} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    paddingLeft: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
