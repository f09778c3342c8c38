import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { initialsOf } from '@/utils/initials';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const contents = {
  sm: { text: 'tiny', icon: 'xs' },
  md: { text: 'caption', icon: 'sm' },
  lg: { text: 'label', icon: 'md' },
  xl: { text: 'heading', icon: 'xl' },
} as const;

interface AvatarProps {
  name: string;
  kind?: 'person' | 'room';
  size?: keyof typeof contents;
  /** Shown in place of the initials, or of a room's own icon. */
  icon?: IconName;
}

/** A person's initials in a circle, or a room's icon in a rounded square. The name beside it is what gets read out. */
export function Avatar({ name, kind = 'person', size = 'lg', icon }: AvatarProps): ReactElement {
  const styles = useStyles();
  const side = useTheme().size.avatar[size];
  const glyph = icon ?? (kind === 'room' ? 'people-outline' : undefined);
  return (
    <View aria-hidden style={[styles.shape, styles[kind], { width: side, height: side }]}>
      {glyph ? (
        <Icon name={glyph} size={contents[size].icon} />
      ) : (
        <Text variant={contents[size].text} weight="semibold" allowFontScaling={false} selectable={false}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  shape: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.selected },
  person: { borderRadius: radius.round },
  room: { borderRadius: radius.md },
}));
