import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePhoto } from '@/hooks/people/usePhoto';

interface PersonPhotoProps {
  userId: string;
  photoId: string;
  /** Shown until the photo has come. */
  children: ReactNode;
}

/** Fills its parent with a person's photo. */
export function PersonPhoto({ userId, photoId, children }: PersonPhotoProps): ReactElement {
  const uri = usePhoto(userId, photoId);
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
