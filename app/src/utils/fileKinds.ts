import type { SharedFile } from '@bpc/protocol';
import { t } from 'i18next';

export type Picture = SharedFile & Required<Pick<SharedFile, 'picture'>>;

export const isPicture = (file: SharedFile): file is Picture => file.picture !== undefined;
export const isPlayable = ({ mime }: SharedFile): boolean => /^(audio|video)\//.test(mime);

/** Files in a few words. A photo's name seldom says anything, so photos are counted. */
export function describeFiles(files: SharedFile[] = []): string {
  const [first, ...others] = files;
  if (!first) return '';
  if (files.every(isPicture)) return t('files:photos', { count: files.length });
  return others.length > 0 ? t('files:andMore', { name: first.fileName, count: others.length }) : first.fileName;
}
