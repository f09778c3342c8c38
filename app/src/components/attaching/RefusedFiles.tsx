import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinNames } from '@/i18n/direction';
import type { RefusedFile } from '@/utils/fileShelf';
import { Text } from '../common/Text';
import { ComposerBanner } from '../composer/ComposerBanner';
import { fileLimits } from './fileLimits';

const namesShown = 2;

interface RefusedFilesProps {
  files: RefusedFile[];
  onClose: () => void;
}

/** Says which files were not attached, and why. */
export function RefusedFiles({ files, onClose }: RefusedFilesProps): ReactElement {
  const { t } = useTranslation('attaching');

  function sentence(cause: RefusedFile['cause']): string {
    const all = files.filter((file) => file.cause === cause).map(({ name }) => name);
    const first = joinNames(all.slice(0, namesShown));
    const more = all.length - namesShown;
    return t(`refused.${cause}`, {
      ...fileLimits,
      names: more > 0 ? t('refused.andMore', { names: first, more }) : first,
    });
  }

  return (
    <ComposerBanner icon="alert-circle-outline" closeLabel={t('dismiss')} onClose={onClose}>
      {[...new Set(files.map(({ cause }) => cause))].map((cause) => (
        <Text key={cause} variant="small">
          {sentence(cause)}
        </Text>
      ))}
    </ComposerBanner>
  );
}
