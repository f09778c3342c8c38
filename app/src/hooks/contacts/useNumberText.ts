import type { ContactNumber } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import { useTranslation } from 'react-i18next';

/** Spaces a contact's number for reading, with its extension. */
export function useNumberText(): (number: Pick<ContactNumber, 'number' | 'extension'>) => string {
  const { t } = useTranslation('contacts');
  return ({ number, extension }) => formatNumber(number) + (extension ? ` ${t('extension', { extension })}` : '');
}
