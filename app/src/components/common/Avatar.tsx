import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, useTheme } from '@/theme';
import { initialsOf } from '@/utils/initials';
import { PersonFace } from '../people/PersonFace';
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
  /** Whose photo to show, if they have one. */
  userId?: string;
  kind?: 'person' | 'room';
  size?: keyof typeof contents;
  /** Shown in place of the initials, or of a room's own icon. */
  icon?: IconName;
}

/** A person's photo or initials in a circle, or a room's icon in a rounded square. The name beside it gets read out. */
export function Avatar({ name, userId, kind = 'person', size = 'lg', icon }: AvatarProps): ReactElement {
  const styles = useStyles();
  const side = useTheme().size.avatar[size];
  const glyph = icon ?? (kind === 'room' ? 'people-outline' : undefined);
  const plain = glyph ? (
    <Icon name={glyph} size={contents[size].icon} />
  ) : (
    <Text variant={contents[size].text} weight="semibold" allowFontScaling={false} selectable={false}>
      {initialsOf(name)}
    </Text>
  );
  return (
    <View aria-hidden style={[styles.shape, styles[kind], { width: side, height: side }]}>
      {userId ? <PersonFace userId={userId}>{plain}</PersonFace> : plain}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  shape: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', backgroundColor: colors.selected },
  person: { borderRadius: radius.round },
  room: { borderRadius: radius.md },
}));
