import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useKeyboardFocus } from '@/device/pointer';
import { rememberEmoji, useEmojiChoices } from '@/stores/emojiStore';
import { makeStyles, useTheme } from '@/theme';
import { loadEmoji } from '@/utils/emoji';
import { ErrorState } from '../common/ErrorState';
import { IconButton } from '../common/IconButton';
import { LoadingState } from '../common/LoadingState';
import { SearchField } from '../common/SearchField';
import { Text } from '../common/Text';
import { EmojiButton } from './EmojiButton';
import { type Cursor, emojiGroups, firstCell, layOutEmoji, moveCursor } from './emojiRows';
import { SkinToneChoice } from './SkinToneChoice';

interface EmojiPickerProps {
  onPick: (emoji: string) => void;
}

/** Every emoji, to search or browse. It fills its parent, such as a `tall` sheet. Arrows and Enter work from the search. */
export function EmojiPicker({ onPick }: EmojiPickerProps): ReactElement {
  const { t } = useTranslation('actions');
  const { size } = useTheme();
  const styles = useStyles();
  const list = useRef<FlatList>(null);
  const search = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [columns, setColumns] = useState(8);
  const [moved, setMoved] = useState<Cursor>();
  const { recent, skinTone } = useEmojiChoices();
  const all = useQuery({ queryKey: ['emoji'], queryFn: loadEmoji, staleTime: Infinity, networkMode: 'always' });
  const rows = useMemo(
    () => layOutEmoji(all.data ?? [], { query, columns, recent, skinTone }),
    [all.data, query, columns, recent, skinTone],
  );
  const cursor = moved ?? (query ? firstCell(rows) : undefined);
  const current = cursor && rows[cursor.row]?.cells[cursor.column];
  useKeyboardFocus(search);

  function pick(emoji: string): void {
    rememberEmoji(emoji);
    onPick(emoji);
  }

  function steer(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    if (!key.startsWith('Arrow') || rows.length === 0) return;
    event.preventDefault();
    const next = cursor ? moveCursor(rows, cursor, key) : firstCell(rows);
    setMoved(next);
    list.current?.scrollToIndex({ index: next.row, viewPosition: 0.5, animated: false });
  }

  function show(text: string, index: number): void {
    setQuery(text);
    setMoved(undefined);
    list.current?.scrollToOffset({ offset: index * size.touch, animated: false });
  }

  return (
    <View style={styles.picker}>
      <SkinToneChoice>
        <SearchField
          ref={search}
          label={t('emoji.search')}
          value={query}
          onChangeText={(text) => show(text, 0)}
          onKeyPress={steer}
          blurOnSubmit={false}
          onSubmitEditing={() => current && pick(current.emoji)}
        />
      </SkinToneChoice>
      {!query && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.groups}>
          {emojiGroups.map(({ name, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              size="md"
              tone="secondary"
              label={t(`emoji.groups.${name}`)}
              onPress={() =>
                show(
                  '',
                  rows.findIndex(({ heading }) => heading === name),
                )
              }
            />
          ))}
        </ScrollView>
      )}
      {all.isPending && <LoadingState />}
      {all.error && <ErrorState message={t('emoji.failed')} onRetry={() => void all.refetch()} />}
      <FlatList
        ref={list}
        role="group"
        aria-label={t('emoji.all')}
        tabIndex={0}
        data={rows}
        extraData={cursor}
        windowSize={3}
        initialNumToRender={12}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setColumns(Math.max(1, Math.floor(nativeEvent.layout.width / size.control)))}
        getItemLayout={(_, index) => ({ index, length: size.touch, offset: index * size.touch })}
        renderItem={({ item: { heading, cells } }: { item: (typeof rows)[number] }) => (
          <View style={styles.row}>
            {heading && (
              <Text variant="section" tone="secondary" numberOfLines={1} style={styles.heading}>
                {t(`emoji.groups.${heading}`)}
              </Text>
            )}
            {cells.map((cell) => (
              <EmojiButton
                key={cell.emoji}
                emoji={cell.emoji}
                aria-label={cell.label}
                tabIndex={-1}
                marked={cell === current}
                onPress={() => pick(cell.emoji)}
                style={{ width: `${100 / columns}%` }}
              />
            ))}
          </View>
        )}
      />
      <Text role="status" variant="small" tone="secondary" numberOfLines={1} style={styles.status}>
        {all.data && rows.length === 0 ? t('emoji.none') : current?.label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  picker: { flex: 1, paddingHorizontal: space.lg, gap: space.xs },
  groups: { flexGrow: 0, flexShrink: 0, marginRight: -space.lg },
  row: { height: size.touch, flexDirection: 'row', alignItems: 'center' },
  heading: { paddingLeft: space.sm, paddingTop: space.sm },
  status: { minHeight: size.compact, paddingHorizontal: space.sm },
}));
