import type { ReactElement } from 'react';
import { Avatar } from '../common/Avatar';
import { PersonAvatar } from '../people/PersonAvatar';

interface CallerAvatarProps {
  userId?: string | null;
  name?: string;
  isSpam?: boolean;
  size?: 'lg' | 'xl';
}

/** A colleague with their presence, an outsider's initials, or an icon for someone whom nobody knows. */
export function CallerAvatar({ userId, name, isSpam, size }: CallerAvatarProps): ReactElement {
  if (userId && name) return <PersonAvatar {...{ userId, name, size }} />;
  const icon = isSpam ? 'warning-outline' : 'person-outline';
  return <Avatar name={name ?? ''} size={size} icon={name ? undefined : icon} />;
}
