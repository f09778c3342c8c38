import type { PasswordReset } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { fullTime } from '@/utils/listTime';

/** Says who made a reset's link, and when. */
export function useResetOrigin(): (reset: PasswordReset) => string {
  const { t } = useTranslation('settings', { keyPrefix: 'resets' });
  const nameOf = usePersonName();
  return ({ madeById, madeAt }) =>
    t('made', { name: madeById ? nameOf(madeById) : t('operator'), date: fullTime(madeAt) });
}
