import type { Picture } from '@/utils/fileKinds';
import { workStore } from './workStore';

export interface Viewing {
  /** The message that holds the pictures. */
  messageId: string;
  pictures: Picture[];
  index: number;
}

export const useViewer = workStore<{ viewing?: Viewing }>(() => ({}));

export const viewPictures = (viewing: Viewing): void => useViewer.setState({ viewing });
export const closeViewer = (): void => useViewer.setState({ viewing: undefined });
