import { blobShelf } from '@/utils/blobShelf';
import type { FileShelf } from '@/utils/fileShelf';
import { scoped } from '@/utils/keyValueStore';
import { placeOf } from '@/utils/storagePlaces';
import { storage } from './storage';

export const openShelf = (owner: string): FileShelf => blobShelf(scoped(storage, `${placeOf(owner)}/shelf`));
