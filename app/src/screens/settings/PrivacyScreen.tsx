import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScroll } from '@/components/common/FormScroll';
import { Header } from '@/components/common/Header';
import type { IconName } from '@/components/common/Icon';
import { Page } from '@/components/common/Page';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { useGoBack } from '@/hooks/shell/useGoBack';
import type { privacy } from '@/i18n/en/privacy';

type Fact = [name: keyof typeof privacy.facts, icon: IconName];

const groups: [name: keyof typeof privacy.groups, facts: Fact[]][] = [
  [
    'never',
    [
      ['personal', 'eye-off-outline'],
      ['control', 'phone-portrait-outline'],
    ],
  ],
  [
    'colleagues',
    [
      ['profile', 'person-outline'],
      ['rooms', 'chatbubbles-outline'],
      ['tasks', 'checkbox-outline'],
      ['roomHooks', 'git-network-outline'],
      ['contacts', 'people-outline'],
      ['recordings', 'radio-button-on'],
    ],
  ],
  [
    'administrators',
    [
      ['signIn', 'key-outline'],
      ['devices', 'laptop-outline'],
      ['audit', 'list-outline'],
      ['outsideCalls', 'call-outline'],
      ['leaving', 'exit-outline'],
    ],
  ],
  [
    'operator',
    [
      ['database', 'server-outline'],
      ['copies', 'archive-outline'],
    ],
  ],
  [
    'wiping',
    [
      ['wiped', 'trash-outline'],
      ['kept', 'download-outline'],
    ],
  ],
];

/** What the organisation can and cannot see or wipe. */
export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation(['privacy', 'shell']);
  return (
    <Page>
      <Header title={t('shell:titles.Privacy')} onBack={useGoBack()} />
      <FormScroll readOnly>
        <Text tone="secondary">{t('intro')}</Text>
        {groups.map(([group, facts]) => (
          <Section key={group} title={t(`groups.${group}`)}>
            {facts.map(([fact, icon]) => (
              <SettingRow key={fact} icon={icon} label={t(`facts.${fact}.label`)} detail={t(`facts.${fact}.detail`)} />
            ))}
          </Section>
        ))}
      </FormScroll>
    </Page>
  );
}
