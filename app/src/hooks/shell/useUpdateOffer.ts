import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { followUpdates } from '@/device/updates';
import { offer } from '@/utils/notify';

/** Offers a reload when a new version is ready. Whoever ignores it gets that version at their next visit. */
export function useUpdateOffer(): void {
  const { t } = useTranslation('shell');
  useEffect(
    () => followUpdates((reload) => offer({ title: t('update.title'), detail: t('update.detail') }, reload)),
    [t],
  );
}
