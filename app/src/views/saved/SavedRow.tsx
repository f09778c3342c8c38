import type { SavedItem } from '@bpc/protocol';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSummary } from '@/components/chat/MessageSummary';
import { Button } from '@/components/common/Button';
import { TimeChoiceSheet } from '@/components/common/TimeChoiceSheet';
import { useOpenMessage } from '@/hooks/chat/useOpenMessage';
import { useToday } from '@/hooks/conversations/useToday';
import { useSaved } from '@/hooks/saved/useSaved';
import { momentName } from '@/utils/timeChoices';

interface SavedRowProps {
  item: SavedItem;
}

/** A saved message, with its reminder and the way to let it go. */
export const SavedRow = memo(function SavedRow({ item: { message, remindAt } }: SavedRowProps): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'saved' });
  const openMessage = useOpenMessage();
  const today = useToday();
  const { remind, unsave } = useSaved(message.id);
  const [choosing, setChoosing] = useState(false);
  const when = remindAt && momentName(remindAt, today);
  const clear = (): void => {
    setChoosing(false);
    void remind(null);
  };
  return (
    <>
      <MessageSummary
        message={message}
        onPress={() => openMessage(message)}
        footer={
          <>
            <Button
              compact
              variant="secondary"
              icon={when ? 'alarm' : 'alarm-outline'}
              label={when ? when.charAt(0).toLocaleUpperCase() + when.slice(1) : t('remind')}
              spokenLabel={when ? t('reminder', { when }) : undefined}
              onPress={() => setChoosing(true)}
            />
            <Button compact variant="link" label={t('remove')} onPress={() => void unsave()} />
          </>
        }
      />
      {choosing && (
        <TimeChoiceSheet
          visible
          title={t('remind')}
          onPick={(at) => void remind(at)}
          onClose={() => setChoosing(false)}
        >
          {when && <Button variant="secondary" label={t('clear')} onPress={clear} />}
        </TimeChoiceSheet>
      )}
    </>
  );
});
