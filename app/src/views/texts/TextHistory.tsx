import { routes } from '@bpc/protocol';
import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { isSameDay } from 'date-fns/isSameDay';
import { type ReactElement, type Ref, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { notifyFailure } from '@/api/describeFailure';
import { Column } from '@/components/chat/Column';
import { DayDivider } from '@/components/chat/DayDivider';
import { Button } from '@/components/common/Button';
import { TextBubble } from '@/components/texts/TextBubble';
import { useApi } from '@/hooks/session/useWorkspace';
import { useSeeTexts } from '@/hooks/texts/useSeeTexts';
import { useTextsWith } from '@/hooks/texts/useTextPages';
import { makeStyles, useTheme } from '@/theme';
import { ListPlaceholder } from '../shell/ListPlaceholder';

interface TextHistoryProps {
  party: string;
  name: string;
  canRetry: boolean;
  listRef: Ref<LegendListRef>;
}

/** The texts of a thread, resting on its composer. */
export function TextHistory({ party, name, canRetry, listRef }: TextHistoryProps): ReactElement {
  const { t } = useTranslation('texts');
  const { size } = useTheme();
  const styles = useStyles();
  const api = useApi();
  const request = useTextsWith(party);
  const { data, hasNextPage, isFetchingNextPage, fetchNextPage } = request;
  useSeeTexts(party, data);
  const rows = useMemo(() => {
    const texts = data ?? [];
    const startsDay = (at: string, before?: string): boolean => !before || !isSameDay(at, before);
    return texts
      .map((text, age) => ({ text, startsDay: startsDay(text.createdAt, texts[age + 1]?.createdAt) }))
      .reverse();
  }, [data]);
  if (rows.length === 0)
    return <ListPlaceholder request={request} icon="chatbox-outline" message={t('thread.empty')} />;

  const retry = (id: string): void => void api.call(routes.retryText, { params: { id } }).catch(notifyFailure);
  return (
    <LegendList
      ref={listRef}
      role="region"
      aria-label={t('thread.history', { name })}
      tabIndex={0}
      data={rows}
      keyExtractor={({ text }) => text.id}
      renderItem={({ item: { text, startsDay } }) => (
        <Column>
          {startsDay && <DayDivider at={text.createdAt} />}
          <TextBubble text={text} onRetry={canRetry ? () => retry(text.id) : undefined} />
        </Column>
      )}
      extraData={canRetry}
      recycleItems={false}
      estimatedItemSize={size.usualMessage}
      initialScrollAtEnd
      alignItemsAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      ListHeaderComponent={
        <View style={styles.header}>
          {hasNextPage && (
            <Button variant="link" label={t('older')} busy={isFetchingNextPage} onPress={() => void fetchNextPage()} />
          )}
        </View>
      }
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  list: { flex: 1, outlineColor: colors.accentText, outlineOffset: -line.thick },
  header: { minHeight: space.sm },
}));
