import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { CrmStateIcon } from '@/components/integrations/CrmStateIcon';
import type { Crm } from '@/hooks/integrations/useCrm';
import { useCrmActions } from '@/hooks/integrations/useCrmActions';
import { useCrmStatus } from '@/hooks/integrations/useCrmStatus';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { NumberTrial } from './NumberTrial';

interface CrmViewProps {
  integration: Crm;
}

/** How a connected CRM is doing, a way to try it, and its settings. */
export function CrmView({ integration }: CrmViewProps): ReactElement {
  const { t } = useTranslation('integrations');
  const goTo = useGoTo();
  const { sync, disconnect } = useCrmActions();
  const { state, label, facts } = useCrmStatus()(integration);
  const { id, provider, name, connected, crm } = integration;
  return (
    <FormScroll>
      <Section title={t('status.title')}>
        <SettingRow
          leading={<CrmStateIcon state={state} />}
          label={label}
          detail={facts}
          beside={
            connected &&
            crm.syncs && (
              <Button
                compact
                variant="secondary"
                label={t('syncNow')}
                busy={crm.syncing}
                onPress={() => void sync(id).catch(notifyFailure)}
              />
            )
          }
        />
      </Section>
      <Notice kind="error" message={crm.error ? t('status.kept', { error: crm.error }) : undefined} />
      {connected && <NumberTrial integrationId={id} />}
      <Section title={t('connection')}>
        {connected && (
          <SettingRow
            chevron
            icon="create-outline"
            label={t('change')}
            detail={crm.settings.url ?? name}
            onPress={() => goTo('ConnectCrm', { provider, integrationId: id })}
          />
        )}
        <SettingRow
          danger
          icon="trash-outline"
          label={t('disconnect.label')}
          onPress={() => void disconnect(integration).catch(notifyFailure)}
        />
      </Section>
    </FormScroll>
  );
}
