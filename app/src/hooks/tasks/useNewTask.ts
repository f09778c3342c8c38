import { type Conversation, limits, mayPostInRoom } from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/stores/confirmStore';
import { closeNewTask, type TaskSeed } from '@/stores/newTaskStore';
import { notify } from '@/utils/notify';
import { useConversations } from '../messaging/useConversations';
import { useMyId } from '../session/useWorkspace';
import { useSubmit } from '../shell/useSubmit';
import { useTaskActions } from './useTaskActions';
import { type TaskForm, useTaskForm } from './useTaskForm';

interface NewTaskForm extends ReturnType<typeof useSubmit> {
  form: TaskForm;
  /** Where I may post its card. */
  places: Conversation[];
  /** Asks first if anything was entered. */
  close: () => void;
}

/** One line that fits, never cut inside a character. */
function asTitle(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  if (line.length <= limits.taskTitleLength) return line;
  return `${line.slice(0, limits.taskTitleLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

/** Me for a task in no conversation, and the other person in a chat of two. */
function likelyAssignee(place: Conversation | undefined, myId: string): string | undefined {
  if (!place) return myId;
  const others = place.memberIds.filter((id) => id !== myId);
  return place.kind === 'direct' && others.length <= 1 ? (others[0] ?? myId) : undefined;
}

export function useNewTask({ title = '', conversationId, messageId, contactId }: TaskSeed): NewTaskForm {
  const { t } = useTranslation(['tasks', 'conversations']);
  const myId = useMyId();
  const { create } = useTaskActions();
  const [requestId] = useState(randomUUID);
  const places = useConversations().filter((place) => !place.archived && mayPostInRoom(place, myId));
  const place = places.find(({ id }) => id === conversationId);
  const form = useTaskForm({
    title: asTitle(title),
    conversationId: place?.id,
    assigneeId: likelyAssignee(place, myId),
  });
  const { isDirty } = form.formState;
  const submission = useSubmit(form, async (values) => {
    // A task cannot move, so another conversation makes it another request.
    await create({ ...values, messageId, contactId, clientId: `${requestId}/${values.conversationId}` });
    closeNewTask();
    if (!place || values.conversationId !== place.id) notify(t('form.assigned'));
  });
  async function close(): Promise<void> {
    const question = { title: t('form.discard'), confirmLabel: t('conversations:room.discard'), destructive: true };
    if (!isDirty || (await confirm(question))) closeNewTask();
  }
  return { form, places, close: () => void close(), ...submission };
}
