import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Section } from '@/components/common/Section';
import { ScreenLink } from '@/views/settings/ScreenLink';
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
          <ScreenLink to="Users" icon="people-outline" detail={t('staff:summary.users')} />
          <ScreenLink to="Numbers" icon="call-outline" detail={t('staff:summary.numbers')} />
          <ScreenLink to="SignInSettings" icon="key-outline" detail={t('signIn:sso.summary')} />
        </Section>

        <Section title={t('sections.organisation')}>
          <OrganisationLinks />
          <ScreenLink to="SpamList" icon="warning-outline" detail={t('contacts:spam.summary')} />
        </Section>

        <RequireLockSection />
        <WebPushSection />
      </FormScroll>
    </AdminPage>
  );
}
