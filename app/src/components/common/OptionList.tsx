import Fuse from 'fuse.js';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type TextInput, View } from 'react-native';
import { makeStyles } from '@/theme';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { SettingRow } from './SettingRow';

export interface Option {
  value: string;
  label: string;
}

interface OptionListProps {
  options: Option[];
  value: string;
  onPick: (value: string) => void;
}

/** A searchable list to pick one option from. Enter picks the best match. */
export function OptionList({ options, value, onPick }: OptionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const index = useMemo(
    () => new Fuse(options, { keys: ['label'], threshold: 0.2, ignoreLocation: true, ignoreDiacritics: true }),
    [options],
  );
  const search = useRef<TextInput>(null);
  // A frame late, because a sheet under this one holds on to the focus until then.
  useEffect(() => void requestAnimationFrame(() => search.current?.focus()), []);
  const wanted = query.trim();
  const matches = wanted ? index.search(wanted).map(({ item }) => item) : options;
  return (
    <>
      <View style={styles.inset}>
        <SearchField
          autoFocus
          ref={search}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => wanted && matches[0] && onPick(matches[0].value)}
        />
      </View>
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.inset}
        ListEmptyComponent={<EmptyState message={t('noMatches')} />}
        renderItem={({ item }) => (
          <SettingRow
            label={item.label}
            trailing={item.value === value && <Icon name="checkmark" tone="accent" />}
            onPress={() => onPick(item.value)}
          />
        )}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ inset: { paddingHorizontal: space.xl, paddingVertical: space.xs } }));
