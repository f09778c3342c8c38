import type { Preferences } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { LockRow } from '../lock/LockRow';

interface PrivacySectionProps {
  preferences: Preferences;
}

/** What colleagues can tell about my reading, the app lock, and the way to what the organisation can see. */
export function PrivacySection({ preferences }: PrivacySectionProps): ReactElement {
  const { t } = useTranslation('people', { keyPrefix: 'privacy' });
  const { t: words } = useTranslation(['shell', 'privacy']);
  const goTo = useGoTo();
  const updateMe = useUpdateMe();
  const [value, onChange] = useSavedChoice('shareSeen', preferences.shareSeen, (shareSeen) =>
    updateMe({ preferences: { shareSeen } }),
  );
  return (
    <Section title={t('title')}>
      <SwitchRow icon="eye-outline" label={t('shareSeen')} detail={t('shareSeenDetail')} {...{ value, onChange }} />
      <LockRow />
      <SettingRow
        chevron
        icon="shield-outline"
        label={words('shell:titles.Privacy')}
        detail={words('privacy:summary')}
        onPress={() => goTo('Privacy')}
      />
    </Section>
  );
}
