import { type Person, routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useRequest } from '@/hooks/session/useRequest';
import { useApi } from '@/hooks/session/useWorkspace';
import { confirm } from '@/stores/confirmStore';
import { notify } from '@/utils/notify';

interface SsoAccountSectionProps {
  person: Person;
}

/** An administrator's way to let a colleague in with a new account at the provider, where there is a provider. */
export function SsoAccountSection({ person: { id, displayName: name } }: SsoAccountSectionProps): ReactElement | null {
  const { t } = useTranslation('signIn', { keyPrefix: 'sso' });
  const api = useApi();
  if (!useRequest(routes.getSso).data?.provider) return null;

  async function reset(): Promise<void> {
    const question = { title: t('resetTitle', { name }), message: t('resetMessage'), confirmLabel: t('resetConfirm') };
    if (!(await confirm(question))) return;
    await api.call(routes.resetSsoAccount, { params: { id } });
    notify(t('resetDone'));
  }
  return (
    <Section title={t('title')}>
      <SettingRow
        icon="business-outline"
        label={t('reset')}
        detail={t('resetDetail', { name })}
        onPress={() => void reset().catch(notifyFailure)}
      />
    </Section>
  );
}
