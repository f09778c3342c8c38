import { type ReactElement, useEffect } from 'react';
import { hideProfile, useProfileStore } from '@/stores/profileStore';
import { ProfileCard } from './ProfileCard';

/** Draws the card that `showProfile()` asks for. Mounted once, for as long as someone is signed in. */
export function ProfileHost(): ReactElement | null {
  const { userId } = useProfileStore();
  useEffect(() => hideProfile, []);
  return userId ? <ProfileCard key={userId} userId={userId} /> : null;
}
