import { routes } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { describeFailure } from '@/api/describeFailure';
import { Column } from '@/components/chat/Column';
import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Header } from '@/components/common/Header';
import { LoadingState } from '@/components/common/LoadingState';
import { useMembershipCheck } from '@/hooks/chat/useMembershipCheck';
import { useRequest } from '@/hooks/session/useRequest';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { usePageTitle } from '@/hooks/shell/usePageTitle';
import { placeKey } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { KeptDraft } from '../composer/KeptDraft';
import { OfflineBar } from '../shell/OfflineBar';
import { JoinRoom } from './JoinRoom';
import { StrandedMessage } from './StrandedMessage';

interface MissingConversationProps {
  conversationId: string;
  onBack?: () => void;
}

/** Stands in for a conversation that I am not in, and hands back whatever I wrote there and never sent. */
export function MissingConversation({ conversationId, onBack }: MissingConversationProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const goTo = useGoTo();
  const { outbox, drafts } = useEngine();
  const check = useMembershipCheck(conversationId);
  const directory = useRequest(routes.listOpenRooms, undefined, { staleTime: 0 });
  const openRoom = directory.data?.items.find(({ id }) => id === conversationId);
  const pending = check.isPending || (check.isSuccess && directory.isPending);
  const entries = useStore(
    outbox.records.store,
    useShallow(() => outbox.entries(conversationId)),
  );
  const allDrafts = useStore(drafts.records.store);
  usePageTitle(t('title'));
  return (
    <>
      <Header title={t('title')} onBack={onBack} />
      <OfflineBar besideList />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom }]}>
        {pending && <LoadingState />}
        {check.isError && <ErrorState message={describeFailure(check.error)} onRetry={() => void check.refetch()} />}
        {check.isSuccess && openRoom && <JoinRoom room={openRoom} />}
        {check.isSuccess && !pending && !openRoom && (
          <EmptyState
            icon="lock-closed-outline"
            message={t('missing.message')}
            detail={t('missing.detail')}
            action={{ label: t('missing.goToMessages'), onPress: () => goTo('ConversationList') }}
          />
        )}
        {!check.isPending && (
          <Column style={styles.kept}>
            {entries.map((entry) => (
              <StrandedMessage key={entry.id} entry={entry} />
            ))}
            {[...allDrafts.values()]
              .filter((draft) => draft.conversationId === conversationId)
              .map((draft) => (
                <KeptDraft key={placeKey(draft)} place={draft} />
              ))}
          </Column>
        )}
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  content: { flexGrow: 1 },
  kept: { gap: space.sm, paddingBottom: space.lg },
}));
