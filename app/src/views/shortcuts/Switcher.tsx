import { limits } from '@bpc/protocol';
import { type ReactElement, useId, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchField } from '@/components/common/SearchField';
import { SwitcherRow } from '@/components/shortcuts/SwitcherRow';
import { listboxProps } from '@/device/typing';
import { stepOf, useStrokes } from '@/hooks/shortcuts/useStrokes';
import { type SwitcherTarget, useSwitcherTargets } from '@/hooks/shortcuts/useSwitcherTargets';
import { makeStyles } from '@/theme';

interface SwitcherProps {
  onPick: (target: SwitcherTarget) => void;
}

/** Finds a conversation or a person by a few letters. Up and Down choose, and Enter opens. */
export function Switcher({ onPick }: SwitcherProps): ReactElement {
  const { t } = useTranslation(['inbox', 'conversations']);
  const styles = useStyles();
  const listId = useId();
  const list = useRef<FlatList<SwitcherTarget>>(null);
  const [{ query, chosen }, setSearch] = useState({ query: '', chosen: 0 });
  const targets = useSwitcherTargets(query);
  const target = targets[chosen];

  useStrokes((stroke) => {
    if (!stroke.typing) return false;
    const step = stepOf(stroke);
    if (target && stroke.key === 'Enter') onPick(target);
    if (target && step) {
      const index = (chosen + step + targets.length) % targets.length;
      setSearch({ query, chosen: index });
      list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
    return step !== 0 || stroke.key === 'Enter';
  });

  return (
    <>
      <View style={styles.inset}>
        <SearchField
          autoFocus
          role="combobox"
          aria-expanded={targets.length > 0}
          aria-controls={target && listId}
          aria-activedescendant={target && listId + target.id}
          label={t('switcher.field')}
          value={query}
          maxLength={limits.nameLength}
          onChangeText={(text) => setSearch({ query: text, chosen: 0 })}
        />
      </View>
      {targets.length === 0 ? (
        <EmptyState message={t('conversations:list.noMatch', { query })} />
      ) : (
        <FlatList
          key={query}
          ref={list}
          id={listId}
          {...listboxProps}
          aria-label={t('switcher.matches')}
          data={targets}
          initialNumToRender={targets.length}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.inset}
          onScrollToIndexFailed={() => {}}
          renderItem={({ item }) => (
            <SwitcherRow
              elementId={listId + item.id}
              target={item}
              chosen={item === target}
              onPress={() => onPick(item)}
            />
          )}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ inset: { paddingHorizontal: space.lg, paddingVertical: space.sm } }));
