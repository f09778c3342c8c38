import { limits } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { contactFileMegabytes } from '@/hooks/contacts/useContactImport';
import { FormScroll } from '../common/FormScroll';
import { Section } from '../common/Section';
import { SettingRow } from '../common/SettingRow';
import { Text } from '../common/Text';

/** Which files of contacts can be imported. */
export function ContactImportGuide(): ReactElement {
  const { t } = useTranslation('contactFiles');
  return (
    <FormScroll width="column">
      <Text tone="secondary">{t('intro')}</Text>
      <Section title={t('kinds')}>
        <SettingRow icon="grid-outline" label={t('csv')} detail={t('csvDetail')} />
        <SettingRow icon="id-card-outline" label={t('vcard')} detail={t('vcardDetail')} />
      </Section>
      <Text variant="small" tone="secondary">
        {t('limits', { rows: limits.importedContacts, megabytes: contactFileMegabytes })}
      </Text>
    </FormScroll>
  );
}
