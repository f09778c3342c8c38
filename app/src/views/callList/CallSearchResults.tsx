import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallTargetRow } from '@/components/calls/CallTargetRow';
import { SideList } from '@/components/conversations/SideList';
import { useCallTargets } from '@/hooks/calls/useCallTargets';
import { usePlaceCall } from '@/hooks/calls/usePlaceCall';
import { ListPlaceholder } from '../shell/ListPlaceholder';

interface CallSearchResultsProps {
  query: string;
}

/** Whom a search has found. One tap calls. */
export function CallSearchResults({ query }: CallSearchResultsProps): ReactElement {
  const { t } = useTranslation('calls');
  const placeCall = usePlaceCall();
  const { targets, request } = useCallTargets(query);
  return (
    <SideList
      data={targets}
      renderItem={({ item }) => (
        <CallTargetRow
          target={item}
          action={t('callName', { name: item.name })}
          onPress={() => placeCall(item.to, item.name)}
        />
      )}
      ListEmptyComponent={
        <ListPlaceholder request={request} icon="search-outline" message={t('search.none')} detail={t('search.hint')} />
      }
    />
  );
}
