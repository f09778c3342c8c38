import { providerSchema } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountries } from '@/hooks/admin/useCountries';
import { useFeature } from '@/hooks/session/useFeature';
import { useMe } from '@/hooks/session/useMe';
import { ScreenLink } from '../settings/ScreenLink';

/** The Admin home's rows for the plan, the allow-list, the usual hours and the audit log. */
export function OrganisationLinks(): ReactElement | null {
  const { t } = useTranslation(['plans', 'account', 'audit', 'hours']);
  const organisation = useMe()?.organisation;
  const countries = useCountries();
  const hasIntegrations = useFeature('integrations');
  if (!organisation) return null;
  const { plan, country, allowedIntegrations } = organisation;
  const terms = t('summary', { plan: t(`account:setUp.plans.${plan}`), country: countries.get(country) ?? country });
  const allowed = t('integrations.summary', {
    count: allowedIntegrations.length,
    total: providerSchema.options.length,
  });
  return (
    <>
      <ScreenLink to="AdminPlan" icon="card-outline" detail={terms} />
      {hasIntegrations && <ScreenLink to="AllowList" icon="extension-puzzle-outline" detail={allowed} />}
      <ScreenLink to="UsualHours" icon="time-outline" detail={t('hours:usual.summary')} />
      <ScreenLink to="AuditLog" icon="receipt-outline" detail={t('audit:summary')} />
    </>
  );
}
