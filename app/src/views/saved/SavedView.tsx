import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SideList } from '@/components/conversations/SideList';
import { useSavedList } from '@/hooks/saved/useSaved';
import { ListPlaceholder } from '../shell/ListPlaceholder';
import { SavedRow } from './SavedRow';

/** The Saved tab, most recently saved first. */
export function SavedView(): ReactElement {
  const { t } = useTranslation('inbox', { keyPrefix: 'saved' });
  const request = useSavedList();
  return (
    <SideList
      data={request.data?.items}
      keyExtractor={({ message }) => message.id}
      renderItem={({ item }) => <SavedRow item={item} />}
      ListEmptyComponent={
        <ListPlaceholder request={request} icon="bookmark-outline" message={t('empty')} detail={t('emptyDetail')} />
      }
    />
  );
}
