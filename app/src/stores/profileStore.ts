import { workStore } from './workStore';

export const useProfileStore = workStore<{ userId?: string }>(() => ({}));

/** Opens a person's profile card over whatever is on screen. */
export function showProfile(userId: string): void {
  useProfileStore.setState({ userId });
}

export function hideProfile(): void {
  useProfileStore.setState({ userId: undefined });
}
