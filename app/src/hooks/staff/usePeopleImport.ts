import { limits, type PeopleImport, Refusal, routes } from '@bpc/protocol';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { fileForm } from '@/device/fileForm';
import { pickFiles } from '@/device/filePicker';
import type { PickedFile } from '@/utils/fileShelf';
import { useApi } from '../session/useWorkspace';

interface Step {
  file: PickedFile;
  preview: boolean;
}

interface Importing {
  /** The latest answer. It stays when inviting fails, so that it can be tried again. */
  outcome?: Step & { result: PeopleImport };
  choose: () => void;
  submit: () => void;
  busy?: 'reading' | 'inviting';
  failure?: string;
}

export const importMegabytes = limits.importBytes / 2 ** 20;

/** Previews a file, then sends the same file to be imported. */
export function usePeopleImport(): Importing {
  const { t } = useTranslation('staff');
  const api = useApi();
  const queries = useQueryClient();
  const [outcome, setOutcome] = useState<Importing['outcome']>();
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn({ file, preview }: Step) {
      if (preview) setOutcome(undefined);
      if (file.sizeBytes > limits.importBytes) {
        throw new Refusal('too_large', t('import.tooLarge', { megabytes: importMegabytes }));
      }
      const result = await api.call(routes.importPeople, { query: { preview: String(preview) }, body: fileForm(file) });
      setOutcome({ file, preview, result });
    },
    onSettled: () => void queries.invalidateQueries({ queryKey: keyOf(routes.listPeople) }),
  });
  const doing = variables?.preview ? 'reading' : 'inviting';
  return {
    outcome,
    choose: () => void pickFiles('documents').then(([file]) => file && mutate({ file, preview: true }), notifyFailure),
    submit: () => outcome && mutate({ file: outcome.file, preview: false }),
    busy: isPending ? doing : undefined,
    failure: error ? describeFailure(error) : undefined,
  };
}
