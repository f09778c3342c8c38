import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { importMegabytes } from '@/hooks/staff/usePeopleImport';
import { FormScroll } from '../common/FormScroll';
import { Section } from '../common/Section';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

const columnIcons = {
  name: 'person-outline',
  email: 'mail-outline',
  role: 'key-outline',
  number: 'call-outline',
} as const;

/** What a file of people should hold. */
export function ImportGuide(): ReactElement {
  const { t } = useTranslation('staff', { keyPrefix: 'import' });
  return (
    <FormScroll width="column">
      <Text tone="secondary">{t('intro')}</Text>
      <Section title={t('columns')}>
        {(['name', 'email', 'role', 'number'] as const).map((column) => (
          <SettingRow key={column} icon={columnIcons[column]} label={t(column)} detail={t(`${column}Detail`)} />
        ))}
      </Section>
      <Text variant="small" tone="secondary">
        {t('limits', { rows: limits.importedPeople, megabytes: importMegabytes })}
      </Text>
    </FormScroll>
  );
}
