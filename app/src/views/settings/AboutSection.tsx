import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { modifierNames } from '@/device/keys';
import { openOutside } from '@/device/openOutside';
import { useApi } from '@/hooks/session/useWorkspace';
import { showShortcutSheet } from '@/stores/shortcutSheetStore';

/** About the app itself: its keys, where there is a keyboard, and the licences of what it bundles. */
export function AboutSection(): ReactElement {
  const { t } = useTranslation(['settings', 'inbox']);
  const { serverUrl } = useApi();
  return (
    <Section title={t('about.title')}>
      {modifierNames && (
        <SettingRow
          chevron
          icon="keypad-outline"
          label={t('inbox:help.title')}
          onPress={() => showShortcutSheet('help')}
        />
      )}
      <SettingRow
        chevron
        icon="reader-outline"
        label={t('about.notices')}
        onPress={() => openOutside(`${serverUrl}/app/notices.txt`)}
      />
    </Section>
  );
}
