import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** Empties the app's caches, whoever filled them: downloads, pickers' copies, pictures and HTTP answers. */
export async function clearLeftovers(): Promise<void> {
  // The system may hold a file of its own there, which must not save the others.
  const deletions = Paths.cache.list().map(async (entry) => entry.delete());
  await Promise.allSettled([...deletions, Image.clearMemoryCache(), Image.clearDiskCache()]);
}
