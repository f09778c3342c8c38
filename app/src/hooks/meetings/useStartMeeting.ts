import { type Conversation, routes } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { useJoinMeeting } from '../meetingRoom/useJoinMeeting';
import { useMayMeet } from '../meetingRoom/useMayMeet';
import { useMe } from '../session/useMe';
import { useColleagues } from '../session/usePeople';
import { useApi } from '../session/useWorkspace';

/** Makes a meeting that starts now, and joins it. In a direct chat, the others are invited. */
export function useStartMeeting(conversation?: Conversation): { start: () => void; busy: boolean } {
  const { t } = useTranslation('meetings');
  const api = useApi();
  const name = useMe()?.user.displayName ?? '';
  const colleagues = useColleagues();
  const mayMeet = useMayMeet();
  const join = useJoinMeeting();
  const { mutate, isPending } = useMutation({
    mutationFn() {
      const inviteeIds = conversation?.memberIds.filter((id) => colleagues.has(id));
      const body = { title: t('ownTitle', { name }), conversationId: conversation?.id, inviteeIds };
      return api.call(routes.createMeeting, { body });
    },
    onSuccess: ({ id }) => join(id),
    onError: notifyFailure,
  });
  return { busy: isPending, start: () => void (mayMeet() && mutate()) };
}
