import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePresence } from '@/hooks/presence/usePresence';
import { makeStyles, type Theme } from '@/theme';
import { Avatar } from '../common/Avatar';
import { PresenceDot } from '../presence/PresenceDot';

interface PersonAvatarProps {
  userId: string;
  name: string;
  size?: keyof Theme['size']['avatar'];
}

/** A person's avatar, with their presence on the corner once it is known. */
export function PersonAvatar({ userId, name, size = 'lg' }: PersonAvatarProps): ReactElement {
  const styles = useStyles();
  const known = usePresence(userId);
  return (
    <View>
      <Avatar userId={userId} name={name} size={size} />
      {known && (
        <View style={styles.corner}>
          <PresenceDot presence={known.presence} size={size} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ line }) => ({
  corner: { position: 'absolute', right: -line.thin, bottom: -line.thin },
}));
