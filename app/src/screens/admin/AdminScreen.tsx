import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Section } from '@/components/common/Section';
import { AdminLink } from '@/views/admin/AdminLink';
import { AdminPage } from '@/views/admin/AdminPage';
import { OrganisationLinks } from '@/views/admin/OrganisationLinks';
import { RequireLockSection } from '@/views/lock/RequireLockSection';
import { WebPushSection } from '@/views/notifications/WebPushSection';

/** The way to everything that an administrator runs. */
export function AdminScreen(): ReactElement {
  const { t } = useTranslation(['admin', 'contacts', 'shell', 'signIn', 'staff']);
  return (
    <AdminPage title={t('shell:titles.Admin')}>
      <FormScroll>
        <Section title={t('sections.people')}>
          <AdminLink to="Users" icon="people-outline" detail={t('staff:summary.users')} />
          <AdminLink to="Numbers" icon="call-outline" detail={t('staff:summary.numbers')} />
          <AdminLink to="SignInSettings" icon="key-outline" detail={t('signIn:sso.summary')} />
        </Section>

        <Section title={t('sections.organisation')}>
          <OrganisationLinks />
          <AdminLink to="SpamList" icon="warning-outline" detail={t('contacts:spam.summary')} />
        </Section>

        <RequireLockSection />
        <WebPushSection />
      </FormScroll>
    </AdminPage>
  );
}
