import { integrationKinds, providerKinds, routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScroll } from '@/components/common/FormScroll';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { useMe } from '@/hooks/session/useMe';
import { useRequest } from '@/hooks/session/useRequest';
import { Unanswered } from '../shell/Unanswered';
import { providerRows } from './providerRows';

/** Every permitted provider under its kind, with what is connected through it. */
export function IntegrationsView(): ReactElement {
  const { t } = useTranslation(['integrations', 'plans']);
  const me = useMe();
  const request = useRequest(routes.listIntegrations, undefined, { staleTime: 0 });
  const { data } = request;
  if (!data || !me) return <Unanswered request={request} />;
  const allowed = me.organisation.allowedIntegrations;
  if (allowed.length === 0) return <EmptyState icon="extension-puzzle-outline" message={t('noneAllowed')} />;
  return (
    <FormScroll>
      <Text tone="secondary">{t(`intro.${me.user.role}`)}</Text>
      {integrationKinds.map((kind) => {
        const rows = allowed.flatMap((provider) => {
          const Rows = providerRows[provider];
          if (!Rows || providerKinds[provider] !== kind) return [];
          const connections = data.items.filter((item) => item.provider === provider);
          return [<Rows key={provider} provider={provider} connections={connections} />];
        });
        return (
          rows.length > 0 && (
            <Section key={kind} title={t(`plans:integrations.kinds.${kind}`)}>
              {rows}
            </Section>
          )
        );
      })}
    </FormScroll>
  );
}
