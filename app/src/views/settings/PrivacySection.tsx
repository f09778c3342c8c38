import type { Preferences } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';
import { LockRow } from '../lock/LockRow';
import { ScreenLink } from './ScreenLink';

interface PrivacySectionProps {
  preferences: Preferences;
}

/** What colleagues can tell about my reading, the app lock, and the way to what the organisation can see. */
export function PrivacySection({ preferences }: PrivacySectionProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'privacy' });
  const { t: words } = useTranslation('privacy');

  const updateMe = useUpdateMe();
  const [value, onChange] = useSavedChoice('shareSeen', preferences.shareSeen, (shareSeen) =>
    updateMe({ preferences: { shareSeen } }),
  );
  return (
    <Section title={t('title')}>
      <SwitchRow icon="eye-outline" label={t('shareSeen')} detail={t('shareSeenDetail')} {...{ value, onChange }} />
      <LockRow />
      <ScreenLink to="Privacy" icon="shield-outline" detail={words('summary')} />
    </Section>
  );
}
