import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common/Chip';
import { useContact } from '@/hooks/contacts/useContact';

interface ContactChipProps {
  id: string;
  onRemove: () => void;
}

/** A picked contact, by name. */
export function ContactChip({ id, onRemove }: ContactChipProps): ReactElement {
  const { t } = useTranslation(['hours', 'shell']);
  const { contact, gone } = useContact(id);
  const label = gone ? t('through.gone') : (contact?.name ?? t('shell:titles.Contact'));
  return <Chip removable label={label} onPress={onRemove} />;
}
