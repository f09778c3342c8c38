import type { ReactElement } from 'react';
import { makeStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  size?: 'md' | 'lg';
  disabled?: boolean;
}

/** An icon in a round touch target. */
export function IconButton({ icon, label, tone, size = 'lg', ...rest }: IconButtonProps): ReactElement {
  const styles = useIconButtonStyles();
  return (
    <Touchable aria-label={label} style={styles.target} {...rest}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

export const useIconButtonStyles = makeStyles(({ size, radius }) => ({
  target: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
