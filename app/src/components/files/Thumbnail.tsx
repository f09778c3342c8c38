import type { ReactElement } from 'react';
import { useFileSource } from '@/hooks/files/useFileSource';
import { SourceImage } from './SourceImage';

interface ThumbnailProps {
  id: string;
}

/** A picture's thumbnail, over whatever stands in for it until it comes. */
export function Thumbnail({ id }: ThumbnailProps): ReactElement {
  return <SourceImage source={useFileSource(id, 'thumbnailPath')} />;
}
