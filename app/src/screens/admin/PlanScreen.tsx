import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { useMe } from '@/hooks/session/useMe';
import { AdminPage } from '@/views/admin/AdminPage';
import { OrganisationForm } from '@/views/admin/OrganisationForm';
import { PlanSection } from '@/views/admin/PlanSection';
import { OverdueBanner } from '@/views/shell/OverdueBanner';

/** The plan, and the organisation's name, country and time zone. */
export function PlanScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const organisation = useMe()?.organisation;
  return (
    <AdminPage title={t('titles.AdminPlan')}>
      <OverdueBanner />
      {organisation && (
        <FormScroll>
          <PlanSection organisation={organisation} />
          <OrganisationForm organisation={organisation} />
        </FormScroll>
      )}
    </AdminPage>
  );
}
