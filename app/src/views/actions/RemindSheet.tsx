import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeChoiceSheet } from '@/components/common/TimeChoiceSheet';
import { closeMessageDialog } from '@/hooks/actions/messageDialog';
import { useSaved } from '@/hooks/saved/useSaved';

interface RemindSheetProps {
  messageId: string;
}

/** Asks when a message should come back. */
export function RemindSheet({ messageId }: RemindSheetProps): ReactElement {
  const { t } = useTranslation('actions');
  const { remind } = useSaved(messageId);
  return (
    <TimeChoiceSheet visible title={t('do.remind')} onClose={closeMessageDialog} onPick={(at) => void remind(at)} />
  );
}
