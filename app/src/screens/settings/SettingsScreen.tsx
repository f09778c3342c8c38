import { themeChoiceSchema } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import { Page } from '@/components/common/Page';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useMe } from '@/hooks/session/useMe';
import { useMyId } from '@/hooks/session/useWorkspace';
import { useGoBack } from '@/hooks/shell/useGoBack';
import { useLayout } from '@/hooks/shell/useLayout';
import { setThemeChoice, useThemeChoice } from '@/stores/themeStore';
import { AboutSection } from '@/views/settings/AboutSection';
import { CallerNumberSection } from '@/views/settings/CallerNumberSection';
import { ScreenLink } from '@/views/settings/ScreenLink';
import { AvailabilitySection } from '@/views/presence/AvailabilitySection';
import { PrivacySection } from '@/views/settings/PrivacySection';
import { ProfileRow } from '@/views/settings/ProfileRow';
import { OfflineBar } from '@/views/shell/OfflineBar';

const themeIcons = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' } as const;

/** My profile and availability, my account, privacy, the theme, my organisation, and signing out. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'admin', 'shell', 'integrations', 'notifications', 'settings']);
  const { wide } = useLayout();

  const goBack = useGoBack();
  const signOut = useSignOut();
  const me = useMe();
  const myId = useMyId();
  const theme = useThemeChoice((state) => state.choice);
  const themes = themeChoiceSchema.options.map((value) => ({
    value,
    label: t(`settings.themes.${value}`),
    icon: themeIcons[value],
  }));
  return (
    <Page>
      <Header title={t('shell:titles.Settings')} onBack={wide ? undefined : goBack} />
      <OfflineBar />
      <FormScroll>
        {me && <ProfileRow user={me.user} />}
        <AvailabilitySection />
        <Section title={t('settings:account')}>
          <ScreenLink to="Notifications" icon="notifications-outline" detail={t('notifications:summary')} />
          <ScreenLink to="Security" icon="key-outline" detail={t('settings:security.summary')} />
          <ScreenLink to="Devices" icon="phone-portrait-outline" detail={t('settings:devices.summary')} />
        </Section>
        {me && <CallerNumberSection me={me} />}
        {me && <PrivacySection preferences={me.user.preferences} />}
        <Section title={t('settings.theme')}>
          <RadioChoices
            label={t('settings.theme')}
            options={themes}
            value={theme}
            onChange={(choice) => setThemeChoice({ choice, unsavedFor: myId })}
          />
        </Section>
        {me && (
          <Section title={t('settings.organisation')}>
            <SettingRow
              icon="business-outline"
              label={me.organisation.name}
              detail={t('settings.plan', { plan: t(`setUp.plans.${me.organisation.plan}`) })}
            />
            {me.features.includes('integrations') && (
              <ScreenLink to="Integrations" icon="extension-puzzle-outline" detail={t('integrations:summary')} />
            )}
            {me.user.role === 'admin' && (
              <ScreenLink to="Admin" icon="shield-checkmark-outline" detail={t('admin:summary')} />
            )}
          </Section>
        )}
        <AboutSection />
        <Button variant="secondary" icon="log-out-outline" label={t('settings.signOut')} onPress={() => signOut()} />
      </FormScroll>
    </Page>
  );
}
