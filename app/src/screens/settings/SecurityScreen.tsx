import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequest } from '@/hooks/session/useRequest';
import { PasskeysSection } from '@/views/security/PasskeysSection';
import { PasswordSection } from '@/views/security/PasswordSection';
import { ResetsSection } from '@/views/security/ResetsSection';
import { TwoStepSection } from '@/views/security/TwoStepSection';
import { SettingsPage } from '@/views/settings/SettingsPage';
import { Unanswered } from '@/views/shell/Unanswered';

/** The ways in which I sign in. */
export function SecurityScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const request = useRequest(routes.getSecurity);
  return (
    <SettingsPage title={t('titles.Security')}>
      {request.data ? (
        <>
          <PasswordSection />
          <TwoStepSection />
          <PasskeysSection />
          <ResetsSection />
        </>
      ) : (
        <Unanswered request={request} />
      )}
    </SettingsPage>
  );
}
