import { type ComposerMode, useComposerModes } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';

export function useComposerMode(place: Place): ComposerMode {
  return useComposerModes((modes) => modes[placeKey(place)]) ?? {};
}
