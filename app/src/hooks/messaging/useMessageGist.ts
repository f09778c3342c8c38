import { type Message, plainText } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { useReferenceLabel } from './useReferenceLabel';

/** Puts a message in plain words. One that only forwards another reads as that one. */
export function useMessageGist(): (message: Message) => string {
  const { t } = useTranslation('conversations');
  const label = useReferenceLabel();
  return ({ body, quote, deletedAt }) =>
    deletedAt || (!body && quote?.deleted) ? t('preview.deleted') : plainText(body || (quote?.body ?? ''), label);
}
