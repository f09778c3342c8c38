import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { maxTypedLength } from '@/hooks/search/readSearch';
import { elementIdOf } from '@/hooks/search/resultRows';
import { useStrokes } from '@/hooks/shortcuts/useStrokes';
import { closeSearch, openSearch, typeSearch, useSearchStore } from '@/stores/searchStore';
import { makeStyles } from '@/theme';
import { FilterChips } from './FilterChips';
import { SearchResults } from './SearchResults';

interface ListSearchProps {
  /** What stands under the field while there is no search. */
  children: ReactNode;
}

/** The Messages list's search field. A press or a letter opens the search; passing through with Tab does not. */
export function ListSearch({ children }: ListSearchProps): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const field = useRef<TextInput>(null);
  const { open, text, chosenId, focusWanted } = useSearchStore();

  useEffect(() => {
    if (!focusWanted) return;
    // On a phone, the list is still hidden until the next frame.
    const frame = requestAnimationFrame(() => {
      field.current?.focus();
      useSearchStore.setState({ focusWanted: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [focusWanted]);
  useStrokes(({ key }) => {
    const closes = open && key === 'Escape' && Boolean(field.current?.isFocused());
    if (closes) closeSearch();
    return closes;
  });
  const cancel = (): void => {
    field.current?.blur();
    closeSearch();
  };

  return (
    <>
      <View style={styles.bar}>
        {open && <IconButton icon="chevron-back" label={t('cancel')} onPress={cancel} />}
        <View style={[styles.field, !open && styles.alone]} onPointerUp={openSearch} onTouchEnd={openSearch}>
          <SearchField
            ref={field}
            value={text}
            maxLength={maxTypedLength}
            aria-activedescendant={chosenId && elementIdOf(chosenId)}
            onChangeText={typeSearch}
          />
        </View>
      </View>
      {open && <FilterChips />}
      {open ? <SearchResults field={field} /> : children}
    </>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  bar: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', paddingLeft: space.xs },
  field: { flex: 1, marginRight: space.lg },
  alone: { marginLeft: space.md },
}));
