import type { SavedItem } from '@bpc/protocol';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageSummary } from '@/components/chat/MessageSummary';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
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
        trailing={
          <IconButton icon="bookmark" size="md" tone="accent" label={t('remove')} onPress={() => void unsave()} />
        }
        footer={
          when && (
            <Button
              compact
              variant="secondary"
              icon="alarm-outline"
              label={when.charAt(0).toLocaleUpperCase() + when.slice(1)}
              spokenLabel={t('reminder', { when })}
              onPress={() => setChoosing(true)}
            />
          )
        }
      />
      {choosing && (
        <TimeChoiceSheet
          visible
          title={t('remind')}
          onPick={(at) => void remind(at)}
          onClose={() => setChoosing(false)}
        >
          <Button variant="secondary" label={t('clear')} onPress={clear} />
        </TimeChoiceSheet>
      )}
    </>
  );
});
