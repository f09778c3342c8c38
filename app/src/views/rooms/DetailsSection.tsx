import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '@/api/describeFailure';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { ConversationSummary } from '@/components/rooms/ConversationSummary';
import { RoomFields } from '@/components/rooms/RoomFields';
import { useConversationTitle } from '@/hooks/messaging/useConversationTitle';
import { useDiscardGuard } from '@/hooks/rooms/useDiscardGuard';
import { useUpdateRoom } from '@/hooks/rooms/useRoomChanges';
import { useRoomForm } from '@/hooks/rooms/useRoomForm';
import { notify } from '@/utils/notify';

interface DetailsSectionProps {
  conversation: Conversation;
  editable: boolean;
}

/** The name and description: a form for the owner, and plain text for everyone else. */
export function DetailsSection({ conversation, editable }: DetailsSectionProps): ReactElement {
  const { t } = useTranslation(['conversations', 'common']);
  const title = useConversationTitle()(conversation);
  const { control, handleSubmit, reset, getValues, formState } = useRoomForm(title, conversation.description ?? '');
  const { isDirty, dirtyFields } = formState;
  const update = useUpdateRoom(conversation.id);
  useDiscardGuard(editable && isDirty);
  if (!editable) return <ConversationSummary conversation={conversation} title={title} />;

  const save = (): void =>
    void handleSubmit((details) => {
      if (!isDirty || update.isPending) return;
      const sent = getValues();
      const changes = {
        ...(dirtyFields.name && { name: details.name }),
        ...(dirtyFields.description && { description: details.description || null }),
      };
      const onSuccess = (): void => {
        const typedSince = getValues('name') !== sent.name || getValues('description') !== sent.description;
        reset(details, { keepDirtyValues: typedSince });
        notify(t('room.saved'));
      };
      update.mutate(changes, { onSuccess });
    })();
  return (
    <>
      <RoomFields control={control} onSubmit={save} />
      {isDirty && (
        <>
          <Notice kind="error" message={update.error ? describeFailure(update.error) : undefined} />
          <Button label={t('common:save')} busy={update.isPending} onPress={save} />
        </>
      )}
    </>
  );
}
