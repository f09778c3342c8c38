import { Refusal } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure, notifyFailure } from '@/api/describeFailure';
import { fileForm } from '@/device/fileForm';
import { pickFiles } from '@/device/filePicker';
import type { PickedFile } from '@/utils/fileShelf';

interface Step<Choices> {
  file: PickedFile;
  preview: boolean;
  /** How the person said that the file should be read. */
  choices?: Choices;
}

export interface FileImport<Result, Choices = never> {
  /** The latest answer. It stays when importing fails, so that it can be tried again. */
  outcome?: Step<Choices> & { result: Result };
  choose: () => void;
  previewWith: (choices: Choices) => void;
  submit: () => void;
  busy?: 'reading' | 'importing';
  failure?: string;
}

/** Previews a file, then sends the same file to be imported. */
export function useFileImport<Result, Choices = never>(
  megabytes: number,
  send: (body: FormData, preview: boolean, choices?: Choices) => Promise<Result>,
): FileImport<Result, Choices> {
  const { t } = useTranslation('staff');
  const [outcome, setOutcome] = useState<FileImport<Result, Choices>['outcome']>();
  const { mutate, isPending, variables, error } = useMutation({
    async mutationFn({ file, preview, choices }: Step<Choices>) {
      if (file !== outcome?.file) setOutcome(undefined);
      if (file.sizeBytes > megabytes * 2 ** 20) throw new Refusal('too_large', t('import.tooLarge', { megabytes }));
      setOutcome({ file, preview, choices, result: await send(fileForm(file), preview, choices) });
    },
  });
  const doing = variables?.preview ? 'reading' : 'importing';
  return {
    outcome,
    choose: () => void pickFiles('documents').then(([file]) => file && mutate({ file, preview: true }), notifyFailure),
    previewWith: (choices) => outcome && mutate({ file: outcome.file, preview: true, choices }),
    submit: () => outcome && mutate({ file: outcome.file, preview: false, choices: outcome.choices }),
    busy: isPending ? doing : undefined,
    failure: error ? describeFailure(error) : undefined,
  };
}
