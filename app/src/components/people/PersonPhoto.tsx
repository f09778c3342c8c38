import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { fetchPhoto } from '@/api/photo';
import { useApi } from '@/hooks/session/useWorkspace';

interface PersonPhotoProps {
  userId: string;
  photoId: string;
  /** Shown until the photo has come. */
  children: ReactNode;
}

/** Fills its parent with a person's photo, which is fetched once however many avatars show it. */
export function PersonPhoto({ userId, photoId, children }: PersonPhotoProps): ReactElement {
  const api = useApi();
  const { data: uri } = useQuery({
    queryKey: ['photo', photoId],
    queryFn: () => fetchPhoto(api, userId, photoId),
    // A reconnection fetches everything again but this, whose bytes never change.
    staleTime: 'static',
  });
  if (!uri) return <>{children}</>;
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      loading="eager"
      draggable={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
