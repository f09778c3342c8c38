import { create } from 'zustand';
import type { Picture } from '@/utils/fileKinds';

export interface Viewing {
  /** The message that holds the pictures. */
  messageId: string;
  pictures: Picture[];
  index: number;
}

export const useViewer = create<{ viewing?: Viewing }>(() => ({}));

export const viewPictures = (viewing: Viewing): void => useViewer.setState({ viewing });
export const closeViewer = (): void => useViewer.setState({ viewing: undefined });
