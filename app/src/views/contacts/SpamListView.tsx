import { formatNumber } from '@bpc/protocol/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormScroll } from '@/components/common/FormScroll';
import { IconButton } from '@/components/common/IconButton';
import { SettingRow } from '@/components/common/SettingRow';
import { Text } from '@/components/common/Text';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useSpamActions } from '@/hooks/contacts/useSpamActions';
import { useSpamList } from '@/hooks/contacts/useSpamList';
import { fullTime } from '@/utils/listTime';
import { ListPlaceholder } from '../shell/ListPlaceholder';
import { SpamForm } from './SpamForm';

/** The organisation's spam list, under the form that adds to it. */
export function SpamListView(): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const nameOf = usePersonName();
  const { remove } = useSpamActions();
  const request = useSpamList();
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = request;
  const moreLabel = t(isFetchNextPageError ? 'common:moreFailed' : 'list.more');
  return (
    <FormScroll>
      <Text tone="secondary">{t('spam.about')}</Text>
      <SpamForm />
      <View>
        {data?.map(({ id, number, note, addedBy, createdAt }) => {
          const origin = t('spam.addedBy', { name: nameOf(addedBy), time: fullTime(createdAt) });
          const label = t('common:remove', { name: formatNumber(number) });
          return (
            <SettingRow
              key={id}
              label={formatNumber(number)}
              detail={note ? `${note}\n${origin}` : origin}
              beside={<IconButton icon="close" tone="secondary" label={label} onPress={() => remove(number)} />}
            />
          );
        })}
      </View>
      {!data?.length && <ListPlaceholder request={request} icon="shield-checkmark-outline" message={t('spam.empty')} />}
      {hasNextPage && (
        <Button variant="link" label={moreLabel} busy={isFetchingNextPage} onPress={() => void fetchNextPage()} />
      )}
    </FormScroll>
  );
}
