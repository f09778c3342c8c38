import type { Preferences } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useSavedChoice } from '@/hooks/settings/useSavedChoice';
import { useUpdateMe } from '@/hooks/settings/useUpdateMe';

const icons = {
  alertThreads: 'chatbubbles-outline',
  alertRoomMentions: 'at-outline',
  quietElsewhere: 'phone-portrait-outline',
  sound: 'volume-medium-outline',
  showPreviews: 'eye-outline',
} as const;

interface PreferenceSwitchProps {
  name: keyof typeof icons;
  preferences: Preferences;
}

/** One of my notification preferences, which hold on all my devices. */
export function PreferenceSwitch({ name, preferences }: PreferenceSwitchProps): ReactElement {
  const { t } = useTranslation('notifications', { keyPrefix: 'switches' });
  const updateMe = useUpdateMe();
  const [value, onChange] = useSavedChoice(name, preferences[name], (on) => updateMe({ preferences: { [name]: on } }));
  return (
    <SwitchRow
      icon={icons[name]}
      label={t(`${name}.label`)}
      detail={t(`${name}.detail`)}
      disabled={preferences.alertFor === 'nothing' && name.startsWith('alert')}
      {...{ value, onChange }}
    />
  );
}
