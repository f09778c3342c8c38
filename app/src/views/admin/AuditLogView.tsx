import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/common/Button';
import { SettingRow } from '@/components/common/SettingRow';
import { useAuditLog } from '@/hooks/admin/useAuditLog';
import { useAuditSentence } from '@/hooks/admin/useAuditSentence';
import { useLoadMore } from '@/hooks/shell/useLoadMore';
import { makeStyles } from '@/theme';
import { fullTime } from '@/utils/listTime';
import { ListPlaceholder } from '../conversations/ListPlaceholder';

/** What administrators and the operator have done, a sentence each. */
export function AuditLogView(): ReactElement {
  const { t } = useTranslation('audit');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const request = useAuditLog();
  const sentenceOf = useAuditSentence();
  const { data, hasNextPage, isFetchingNextPage, isFetchNextPageError } = request;
  const loadMore = useLoadMore(request);
  const label = t(isFetchNextPageError ? 'olderFailed' : 'older');
  return (
    <FlatList
      // Its rows hold no control, so the keyboard needs this to scroll it.
      tabIndex={0}
      data={data}
      contentContainerStyle={[styles.column, { marginBottom: bottom }]}
      renderItem={({ item }) => <SettingRow label={sentenceOf(item)} detail={fullTime(item.createdAt)} />}
      onEndReached={loadMore}
      ListFooterComponent={
        hasNextPage ? <Button variant="link" label={label} busy={isFetchingNextPage} onPress={loadMore} /> : null
      }
      ListEmptyComponent={<ListPlaceholder request={request} icon="receipt-outline" message={t('empty')} />}
    />
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { flexGrow: 1, width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.lg },
}));
