import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useDismissal } from '@/hooks/notifications/useDismissal';
import { usePermissionWords } from '@/hooks/notifications/usePermissionWords';
import { useMe } from '@/hooks/session/useMe';
import { useAlertState } from '@/stores/alertStore';
import { PermissionButton } from './PermissionButton';

/** Offers notifications once a message has come or gone, or says how to unblock them. */
export function PermissionBanner(): ReactElement | null {
  const { t } = useTranslation('notifications');
  const permission = useAlertState((state) => state.permission);
  const conversing = useAlertState((state) => state.conversing);
  const wanted = useMe()?.user.preferences.alertFor !== 'nothing';
  const words = usePermissionWords();
  const [dismissed, dismiss] = useDismissal(`notifications/${permission}`);
  const fixable = permission !== 'granted' && permission !== 'unavailable';
  if (!words || !fixable || !conversing || !wanted || dismissed) return null;
  return (
    <Banner name={t('title')} title={words.label} detail={words.detail} onDismiss={dismiss}>
      <PermissionButton />
    </Banner>
  );
}
