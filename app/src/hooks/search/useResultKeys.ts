import type { RefObject } from 'react';
import type { FlatList, TextInput } from 'react-native';
import { useSearchStore } from '@/stores/searchStore';
import { useLayout } from '../shell/useLayout';
import { stepOf, useStrokes } from '../shortcuts/useStrokes';
import type { ResultRow } from './resultRows';

interface ResultKeys {
  field: RefObject<TextInput | null>;
  list: RefObject<FlatList<ResultRow> | null>;
  rows: ResultRow[];
  /** The messages shown belong to an earlier search. */
  pending: boolean;
  activate: (row: ResultRow) => void;
}

/** From the field, Up and Down choose a result, and Enter opens it or else the first. */
export function useResultKeys({ field, list, rows, pending, activate }: ResultKeys): void {
  const { wide } = useLayout();
  useStrokes((stroke) => {
    if (!field.current?.isFocused() || stroke.alt || stroke.command || stroke.shift) return false;
    const results = rows.filter(({ type }) => type !== 'heading');
    const index = results.findIndex(({ id }) => id === useSearchStore.getState().chosenId);
    if (stroke.key === 'Enter') {
      // On a phone's keyboard, the key only puts the keyboard away.
      const row = results[index] ?? (wide ? results[0] : undefined);
      if (row && (index >= 0 || !pending || row.type !== 'message')) activate(row);
      return row !== undefined;
    }
    const step = stepOf(stroke);
    const item = step ? results[index + step] : undefined;
    if (item) {
      useSearchStore.setState({ chosenId: item.id });
      list.current?.scrollToItem({ item, viewPosition: 0.5, animated: false });
    }
    return step !== 0;
  });
}
