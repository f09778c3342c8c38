import type { PasswordReset } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useDismissal } from '@/hooks/notifications/useDismissal';
import { useResetOrigin } from '@/hooks/security/useResetOrigin';
import { useGoTo } from '@/hooks/shell/useGoTo';

interface ResetBannerProps {
  reset: PasswordReset;
}

/** Tells me of a reset. Each device closes it for itself, so whoever used the link cannot hide it from me. */
export function ResetBanner({ reset }: ResetBannerProps): ReactElement | null {
  const { t } = useTranslation('settings', { keyPrefix: 'resets' });
  const goTo = useGoTo();
  const originOf = useResetOrigin();
  const [dismissed, dismiss] = useDismissal(`reset/${reset.usedAt}`);
  if (dismissed) return null;
  return (
    <Banner title={t('title')} detail={`${originOf(reset)} ${t('advice')}`} onDismiss={dismiss}>
      <Button compact variant="secondary" label={t('review')} onPress={() => goTo('Security')} />
    </Banner>
  );
}
