import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMode, modeOf, useComposerModes } from '@/stores/composerStore';
import { notify } from '@/utils/notify';
import { useEngine } from '../session/useWorkspace';

/** Stores a place's edit as it is typed, and takes it up again after a restart. */
export function useKeptEdit(key: string): void {
  const { t } = useTranslation('composer');
  const { edits } = useEngine();
  useEffect(() => {
    const kept = edits.get(key);
    if (kept && !modeOf(key).edit) changeMode(key, { edit: kept });
    return useComposerModes.subscribe(({ [key]: mode }, { [key]: before }) => {
      // With no mode at all the session has ended, and the text waits for the next one.
      if (!mode || mode.edit === before?.edit) return;
      const typed = mode.edit?.body === mode.edit?.original ? undefined : mode.edit;
      edits.writeBehind(key, typed).catch(() => notify(t('draftNotStored'), 'error'));
    });
  }, [edits, key, t]);
}
