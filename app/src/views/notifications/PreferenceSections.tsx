import { type Preferences, preferencesSchema } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioChoices } from '@/components/common/RadioChoices';
import { Section } from '@/components/common/Section';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';
import { PreferenceSwitch } from './PreferenceSwitch';

interface PreferenceSectionsProps {
  preferences: Preferences;
}

/** What I am alerted for, and how. */
export function PreferenceSections({ preferences }: PreferenceSectionsProps): ReactElement {
  const { t } = useTranslation('notifications');
  const updateMe = useUpdateMe();
  const [value, onChange] = useSavedChoice('alertFor', preferences.alertFor, (alertFor) =>
    updateMe({ preferences: { alertFor } }),
  );
  const options = preferencesSchema.shape.alertFor.options.map((choice) => ({
    value: choice,
    label: t(`alertFor.${choice}.label`),
    detail: t(`alertFor.${choice}.detail`),
  }));
  return (
    <>
      <Section title={t('alertFor.title')}>
        <RadioChoices label={t('alertFor.title')} {...{ options, value, onChange }} />
      </Section>
      <Section title={t('also')}>
        <PreferenceSwitch name="alertThreads" preferences={preferences} />
        <PreferenceSwitch name="alertRoomMentions" preferences={preferences} />
      </Section>
      <Section title={t('how')}>
        <PreferenceSwitch name="sound" preferences={preferences} />
        <PreferenceSwitch name="showPreviews" preferences={preferences} />
        <PreferenceSwitch name="quietElsewhere" preferences={preferences} />
      </Section>
    </>
  );
}
