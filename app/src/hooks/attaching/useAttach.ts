import { changeMode, modeOf } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';
import type { PickedFile } from '@/utils/fileShelf';
import { useEngine } from '../session/useWorkspace';

/** Puts files in a place's tray. Those that cannot go there are named above its composer. */
export function useAttach(place: Place): (files: PickedFile[]) => void {
  const { trays } = useEngine();
  const key = placeKey(place);
  return (files) => {
    changeMode(key, { refusedFiles: undefined });
    void trays.attach(place, files, (file) =>
      changeMode(key, { refusedFiles: [...(modeOf(key).refusedFiles ?? []), file] }),
    );
  };
}
