import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { FileSource } from '@/hooks/files/useFileSource';

interface SourceImageProps {
  source: FileSource;
  /** Left out where a control or the text beside it names the picture. */
  label?: string;
  onLoad?: () => void;
}

/** Fills its parent with a shared picture. It stays off the disk, where it would outlast a deletion. */
export function SourceImage({ source: { uri, renew }, label = '', onLoad }: SourceImageProps): ReactElement | null {
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      cachePolicy="memory"
      contentFit="cover"
      loading="eager"
      draggable={false}
      accessibilityLabel={label}
      onLoad={onLoad}
      onError={() => renew()}
      style={StyleSheet.absoluteFill}
    />
  );
}
