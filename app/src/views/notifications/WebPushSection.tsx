import { routes } from '@bpc/protocol';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { keyOf } from '@/api/queryKeys';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useRequest } from '@/hooks/session/useRequest';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';

/** An administrator's switch for pushing to the organisation's browsers. */
export function WebPushSection(): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'webPush' });
  const api = useApi();
  const queries = useQueryClient();
  const services = useRequest(routes.getPushServices).data;
  const [value, onChange] = useSavedChoice('webPush', Boolean(services?.webPushKey), async (on) =>
    queries.setQueryData(keyOf(routes.getPushServices), await api.call(routes.switchWebPush, { body: { on } })),
  );
  return (
    <Section title={t('title')}>
      <SwitchRow
        icon="globe-outline"
        label={t('label')}
        detail={t('detail')}
        disabled={!services}
        {...{ value, onChange }}
      />
    </Section>
  );
}
