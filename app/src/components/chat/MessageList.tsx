import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { TimelineRow } from '@/hooks/chat/timelineRows';
import { useMeasuredKeys } from '@/hooks/chat/useMeasuredKeys';
import { useScrollToRow } from '@/hooks/chat/useScrollToRow';
import { makeStyles, useTheme } from '@/theme';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  listRef: RefObject<LegendListRef | null>;
  rows: TimelineRow[];
  /** A thread reads down from its root, where a conversation rests on its composer. */
  inThread: boolean;
  /** The row to open at. Without one, the list opens at its end. */
  startIndex?: number;
  /** Whether new rows keep the list at its end while it is there. */
  follow: boolean;
  /** Sits directly above the first row, wherever that is. */
  start?: ReactElement | false;
  header: ReactElement | false;
  footer: ReactElement | false;
  onUserScroll: () => void;
  onAtEndChange: (atEnd: boolean) => void;
  /** Reports the keys of the rows on screen, from the top. */
  onShownChange: (keys: string[]) => void;
}

const keyOf = (row: TimelineRow): string => row.key;
const viewability = { viewAreaCoveragePercentThreshold: 5 };

/** The scrolling rows of a timeline. It holds its place as rows are added above or below. */
export function MessageList(props: MessageListProps): ReactElement {
  const { listRef, rows, follow, start, header, footer, onUserScroll, onAtEndChange, onShownChange } = props;
  const { t } = useTranslation(props.inThread ? 'threads' : 'chat');
  const { size } = useTheme();
  const styles = useStyles();
  const [startIndex] = useState(props.startIndex);
  const [startKey] = useState(rows[startIndex ?? -1]?.key);
  const [placed, setPlaced] = useState(false);
  const [shown, setShown] = useMeasuredKeys(listRef);
  const scrollToRow = useScrollToRow(listRef);

  // Until the list has found its first position, the rows that it lays out are not on screen.
  useEffect(() => onShownChange(placed ? shown : []), [placed, shown, onShownChange]);
  useEffect(() => {
    const state = listRef.current?.getState();
    if (!placed || !state) return;
    onAtEndChange(state.isWithinMaintainScrollAtEndThreshold);
    return state.listen('isWithinMaintainScrollAtEndThreshold', onAtEndChange);
  }, [placed, listRef, onAtEndChange]);

  function settle(): void {
    // Opened at one of its last rows, the list stops a line or two short of its end.
    if (startKey) scrollToRow(startKey);
    setPlaced(true);
  }

  return (
    <LegendList
      ref={listRef}
      role="region"
      aria-label={t('history')}
      tabIndex={0}
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item: { key, ...row } }) => (
        <View>
          {key === rows[0]?.key && start}
          <MessageRow {...row} />
        </View>
      )}
      extraData={start}
      recycleItems={false}
      estimatedItemSize={size.usualMessage}
      initialScrollAtEnd={startIndex === undefined}
      initialScrollIndex={startIndex === undefined ? undefined : { index: startIndex, viewOffset: size.usualMessage }}
      alignItemsAtEnd={!props.inThread}
      maintainScrollAtEnd={follow}
      maintainVisibleContentPosition
      onLoad={settle}
      viewabilityConfig={viewability}
      onViewableItemsChanged={({ viewableItems }) => setShown(viewableItems.map(({ key }) => key))}
      onUserScroll={onUserScroll}
      ListEmptyComponent={<View>{start}</View>}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={footer || null}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = makeStyles(({ colors, space, line }) => ({
  list: { flex: 1, outlineColor: colors.accentText, outlineOffset: -line.thick },
  // The list makes up for a header that changes height, but not for one that goes away.
  header: { minHeight: space.sm },
  content: { paddingBottom: space.sm },
}));
