import type { Conversation } from '@bpc/protocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useMembershipChoice } from '@/hooks/rooms/useMembershipChoice';

interface FavouriteRowProps {
  conversation: Conversation;
}

/** Keeps a conversation at the top of my list. */
export function FavouriteRow({ conversation }: FavouriteRowProps): ReactElement {
  const { t } = useTranslation('rooms');
  const [value, onChange] = useMembershipChoice(conversation, 'favourite');
  return (
    <SwitchRow icon="star-outline" label={t('favourite')} detail={t('favouriteDetail')} {...{ value, onChange }} />
  );
}
