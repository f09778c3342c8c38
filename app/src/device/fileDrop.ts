import type { View } from 'react-native';
import type { PickedFile } from '@/utils/fileShelf';

export interface DropListener {
  onHover: (hovering: boolean) => void;
  onFiles: (files: PickedFile[]) => void;
}

/** Hears of files that are dropped or pasted in the view's parent, until told to stop. Only browsers have them. */
export const watchDrops: (view: View | null, listener: DropListener) => (() => void) | undefined = () => undefined;
