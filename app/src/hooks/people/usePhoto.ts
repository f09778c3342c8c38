import { useQuery } from '@tanstack/react-query';
import { fetchPhoto } from '@/api/photo';
import { useApi } from '@/hooks/session/useWorkspace';

/** The address of a person's photo, which is fetched once however many avatars show it. */
export function usePhoto(userId: string, photoId: string): string | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ['photo', photoId],
    queryFn: () => fetchPhoto(api, userId, photoId),
    // A reconnection fetches everything again but this, whose bytes never change.
    staleTime: 'static',
  }).data;
}
