import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useApplyOrganisation } from '@/hooks/admin/useApplyOrganisation';
import { useMe } from '@/hooks/session/useMe';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';

/** An administrator's switch for the app lock on everyone's phone. */
export function RequireLockSection(): ReactElement {
  const { t } = useTranslation('lock', { keyPrefix: 'admin' });
  const api = useApi();
  const apply = useApplyOrganisation();
  const saved = useMe()?.organisation.appLockRequired ?? false;
  const [value, onChange] = useSavedChoice('appLock', saved, async (required) =>
    apply(await api.call(routes.requireAppLock, { body: { required } })),
  );
  return (
    <Section title={t('title')}>
      <SwitchRow icon="lock-closed-outline" label={t('label')} detail={t('detail')} {...{ value, onChange }} />
    </Section>
  );
}
