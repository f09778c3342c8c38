import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type FileKind, pickFiles } from '@/device/filePicker';
import { useAttach } from '@/hooks/attaching/useAttach';
import type { Place } from '@/sync/drafts';
import { notify } from '@/utils/notify';
import { IconButton } from '../common/IconButton';

interface AttachButtonsProps {
  place: Place;
  /** One button stands for both, to leave room for the text. */
  folded: boolean;
}

/** The composer's ways to choose files and pictures. */
export function AttachButtons({ place, folded }: AttachButtonsProps): ReactElement {
  const { t } = useTranslation('attaching');
  const attach = useAttach(place);
  const pick = (kind: FileKind): void => void pickFiles(kind).then(attach, () => notify(t('notPicked'), 'error'));
  return (
    <>
      <IconButton
        size="md"
        tone="secondary"
        icon="attach"
        label={t('attach')}
        onPress={() => pick(folded ? 'any' : 'documents')}
      />
      {!folded && (
        <IconButton
          size="md"
          tone="secondary"
          icon="image-outline"
          label={t('pictures')}
          onPress={() => pick('pictures')}
        />
      )}
    </>
  );
}
