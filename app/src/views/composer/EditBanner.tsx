import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/common/Text';
import { ComposerBanner } from '@/components/composer/ComposerBanner';
import { useIsDeleted } from '@/hooks/composer/useIsDeleted';
import type { Place } from '@/sync/drafts';

interface EditBannerProps {
  place: Place;
  messageId: string;
  onCancel: () => void;
}

/** Says that the composer holds a sent message. */
export function EditBanner({ place, messageId, onCancel }: EditBannerProps): ReactElement {
  const { t } = useTranslation('composer');
  const deleted = useIsDeleted(place, messageId);
  return (
    <ComposerBanner icon="pencil-outline" closeLabel={t('edit.cancel')} onClose={onCancel}>
      <Text variant="label" tone={deleted ? 'danger' : 'primary'}>
        {t(deleted ? 'edit.gone' : 'edit.title')}
      </Text>
    </ComposerBanner>
  );
}
