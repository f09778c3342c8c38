import { routes, type Thread } from '@bpc/protocol';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notifyFailure } from '@/api/describeFailure';
import { keyOf } from '@/api/queryKeys';
import { Button } from '@/components/common/Button';
import { useApi } from '@/hooks/session/useWorkspace';

interface FollowButtonProps {
  thread: Thread;
}

/** Decides whether a thread's replies count as unread for me. */
export function FollowButton({ thread }: FollowButtonProps): ReactElement {
  const { t } = useTranslation('threads');
  const api = useApi();
  const queries = useQueryClient();
  const params = { id: thread.root.id };
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (following: boolean) => api.call(routes.followThread, { params, body: { following } }),
    onSuccess: (answer) => queries.setQueryData(keyOf(routes.getThread, { params }), answer),
    onError: (error) => notifyFailure(error),
    scope: { id: `follow ${params.id}` },
  });
  const following = isPending ? variables : thread.following;
  return (
    <Button
      compact
      variant="secondary"
      icon={following ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(following ? 'unfollow' : 'follow')}
      onPress={() => mutate(!following)}
    />
  );
}
