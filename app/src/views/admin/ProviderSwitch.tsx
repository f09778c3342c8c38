import { type Provider, routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useApplyOrganisation } from '@/hooks/admin/useApplyOrganisation';
import { useMe } from '@/hooks/session/useMe';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';

interface ProviderSwitchProps {
  provider: Provider;
}

/** Whether one provider may be connected. */
export function ProviderSwitch({ provider }: ProviderSwitchProps): ReactElement {
  const { t } = useTranslation('plans', { keyPrefix: 'integrations.providers' });
  const api = useApi();
  const apply = useApplyOrganisation();
  const saved = useMe()?.organisation.allowedIntegrations.includes(provider) ?? false;
  const [value, onChange] = useSavedChoice('allowedIntegrations', saved, async (allowed) =>
    apply(await api.call(routes.allowIntegration, { params: { provider }, body: { allowed } })),
  );
  return <SwitchRow label={t(`${provider}.label`)} detail={t(`${provider}.detail`)} {...{ value, onChange }} />;
}
