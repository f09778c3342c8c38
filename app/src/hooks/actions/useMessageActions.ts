import { isBlank, plainText, replaceReferences, routes } from '@bpc/protocol';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { copyText } from '@/device/clipboard';
import { confirm } from '@/stores/confirmStore';
import { openNewTask } from '@/stores/newTaskStore';
import { writeMessageLink } from '@/utils/messageLinks';
import type { Anchor } from '@/utils/rowInput';
import { useComposerIntent } from '../composer/useComposerIntent';
import { useConversation } from '../messaging/useConversation';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { useSaved } from '../saved/useSaved';
import { useApi, useEngine, useMyId, useServerUrl } from '../session/useWorkspace';
import { type ActionDefinition, type ActionName, messageActions, textOf } from './messageActions';
import { openMessageDialog, type Subject } from './messageDialog';
import { useAbsentAddressees } from './useAbsentAddressees';

export interface MessageAction {
  name: ActionName;
  icon: ActionDefinition['icon'];
  keys: readonly string[];
  label: string;
  /** An action that opens a dialog opens it at the anchor. */
  run: (anchor?: Anchor) => void;
}

/** The actions that apply to a message. The hover bar, the menu, the keys and screen readers all show this list. */
export function useMessageActions(subject: Subject): MessageAction[] {
  const { message, scope } = subject;
  const { id, conversationId } = message;
  const { t } = useTranslation(['actions', 'files']);
  const api = useApi();
  const { outbox } = useEngine();
  const myId = useMyId();
  const serverUrl = useServerUrl();
  const conversation = useConversation(conversationId);
  const composer = useComposerIntent();
  const referenceLabel = useReferenceLabel();
  const { saved, save, unsave } = useSaved(id);
  const forAbsent = useAbsentAddressees(message, conversation).length > 0;

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('deleting.title'),
      message: t(message.senderId === myId ? 'deleting.mine' : 'deleting.theirs'),
      confirmLabel: t('do.delete'),
      destructive: true,
    });
    if (agreed) await outbox.add(conversationId, { type: 'delete', messageId: id });
  }

  const effects: Record<ActionName, (anchor?: Anchor) => unknown> = {
    react: (anchor) => openMessageDialog('react', subject, anchor),
    reply: () => scope.openThread(message.threadId ?? id),
    quote: () => composer.quote(scope.place, message),
    forward: () => openMessageDialog('forward', subject),
    edit: () => composer.edit(scope.place, message),
    reactors: () => openMessageDialog('reactors', subject),
    save,
    unsave,
    remind: () => openMessageDialog('remind', subject),
    task: () => openNewTask({ title: plainText(textOf(message), referenceLabel), conversationId, messageId: id }),
    markUnread: () => scope.markUnread(message),
    pin: () => api.call(routes.pinMessage, { params: { id } }),
    unpin: () => api.call(routes.unpinMessage, { params: { id } }),
    urgent: () => openMessageDialog('urgent', subject),
    copyText: () => copyText(replaceReferences(textOf(message), referenceLabel)),
    copyLink: () => copyText(writeMessageLink(serverUrl, message)),
    delete: remove,
  };
  const onlyFiles = message.attachments !== undefined && isBlank(message.body);
  const circumstances = { message, scope, conversation, myId, saved, forAbsent };
  return messageActions
    .filter(({ applies }) => applies(circumstances))
    .map(({ name, icon, keys }) => ({
      name,
      icon,
      keys,
      label: name === 'edit' && onlyFiles ? t('files:addText') : t(`do.${name}`),
      run: (anchor) => void Promise.resolve(effects[name](anchor)).catch(notifyFailure),
    }));
}

export function actionForKey(actions: MessageAction[], key: string): MessageAction | undefined {
  return actions.find(({ keys }) => keys.some((own) => own.toLowerCase() === key.toLowerCase()));
}
