import { integrationKinds, providerKinds, providerSchema } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScroll } from '@/components/common/FormScroll';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useFeature } from '@/hooks/session/useFeature';
import { AdminPage } from '@/views/admin/AdminPage';
import { ProviderSwitch } from '@/views/admin/ProviderSwitch';

/** Which integrations may be connected. */
export function AllowListScreen(): ReactElement {
  const { t } = useTranslation(['plans', 'shell']);
  const inPlan = useFeature('integrations');
  return (
    <AdminPage title={t('shell:titles.AllowList')}>
      {inPlan ? (
        <FormScroll>
          <Text tone="secondary">{t('integrations.intro')}</Text>
          {integrationKinds.map((kind) => (
            <Section key={kind} title={t(`integrations.kinds.${kind}`)}>
              {providerSchema.options
                .filter((provider) => providerKinds[provider] === kind)
                .map((provider) => (
                  <ProviderSwitch key={provider} provider={provider} />
                ))}
            </Section>
          ))}
        </FormScroll>
      ) : (
        <EmptyState icon="extension-puzzle-outline" message={t('integrations.outsidePlan')} />
      )}
    </AdminPage>
  );
}
