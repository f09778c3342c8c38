import { isBlank, type Message, type Quote } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { describeFiles } from '@/utils/fileKinds';
import { useExcerpt } from './useExcerpt';

/** Puts a message in plain words. One with no text reads as its files, and a bare forward as what it forwards. */
export function useMessageGist(): (message: Message) => string {
  const { t } = useTranslation('conversations');
  const excerptOf = useExcerpt();
  const wordsOf = ({ body, attachments }: Message | Quote): string =>
    isBlank(body) ? describeFiles(attachments) : excerptOf(body);
  return (message) => {
    const { quote, deletedAt } = message;
    if (deletedAt) return t('preview.deleted');
    return wordsOf(message) || (quote?.deleted ? t('preview.deleted') : quote ? wordsOf(quote) : '');
  };
}
