import { mayPostInRoom } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DropTarget } from '@/components/attaching/DropTarget';
import { Column } from '@/components/chat/Column';
import { Notice } from '@/components/common/Notice';
import { useComposerMode } from '@/hooks/composer/useComposerMode';
import { useClosedChatReason } from '@/hooks/messaging/useClosedChatReason';
import { useConversation } from '@/hooks/messaging/useConversation';
import { useMyId } from '@/hooks/session/useWorkspace';
import { type Place, placeKey } from '@/sync/drafts';
import { makeStyles } from '@/theme';
import { Composer } from './Composer';
import { KeptDraft } from './KeptDraft';

interface ComposerDockProps {
  place: Place;
  onSent: () => void;
}

/** The foot of a timeline: the composer, or the reason why I cannot post here. */
export function ComposerDock({ place, onSent }: ComposerDockProps): ReactElement | null {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const conversation = useConversation(place.conversationId);
  const myId = useMyId();
  const { edit } = useComposerMode(place);
  const closedReason = useClosedChatReason(conversation);
  if (!conversation) return null;
  const open = !conversation.archived && (Boolean(place.threadId) || mayPostInRoom(conversation, myId));
  return (
    <>
      <View style={{ paddingBottom: bottom }}>
        <Column style={styles.dock}>
          {open ? (
            <Composer key={placeKey(place)} conversation={conversation} place={place} onSent={onSent} />
          ) : (
            <>
              <KeptDraft place={place} />
              <Notice message={closedReason ?? t(conversation.archived ? 'archived' : 'announcement')} />
            </>
          )}
        </Column>
      </View>
      {open && !edit && <DropTarget place={place} />}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  dock: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.lg },
}));
