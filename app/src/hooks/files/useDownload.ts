import type { SharedFile } from '@bpc/protocol';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '@/device/saving';
import { useEngine } from '../session/useWorkspace';
import { failureOf, type FileFailure, useFileLink } from './useFileLink';

export interface Download {
  start: () => void;
  busy: boolean;
  failed: boolean;
  /** How far it is, or why it failed. */
  status?: string;
}

export function useDownload(file: SharedFile): Download {
  const { t } = useTranslation('files');
  const { link } = useEngine();
  const getLink = useFileLink(file.id, 'downloadPath');
  const [busy, setBusy] = useState(false);
  const [percent, setPercent] = useState<number>();
  const [failure, setFailure] = useState<FileFailure>();
  useEffect(() => failure && link.on('ready', () => setFailure(undefined)), [link, failure]);

  async function run(): Promise<void> {
    setBusy(true);
    setFailure(undefined);
    try {
      // Always a fresh link, since a browser does not report a download that fails.
      await saveFile(await getLink(true), file, (part) => setPercent(Math.floor(part * 100)));
    } catch (error) {
      setFailure(failureOf(error));
    }
    setBusy(false);
    setPercent(undefined);
  }

  const progress = percent === undefined ? undefined : t('downloading', { percent });
  return {
    start: () => void (busy || run()),
    busy,
    failed: failure !== undefined,
    status: failure ? t(`failure.${failure}`) : progress,
  };
}
