import { formatNumber } from '@bpc/protocol/numbers';
import { useTranslation } from 'react-i18next';

/** Spaces a contact's number for reading, with its extension. */
export function useNumberText(): (number: { number: string; extension?: string | null }) => string {
  const { t } = useTranslation('contacts');
  return ({ number, extension }) => formatNumber(number) + (extension ? ` ${t('extension', { extension })}` : '');
}
