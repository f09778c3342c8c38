import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { OptionList } from '@/components/common/OptionList';
import { Sheet } from '@/components/common/Sheet';
import { DayPicker } from '@/components/search/DayPicker';
import { useFilterOptions } from '@/hooks/search/useFilterOptions';
import { useLayout } from '@/hooks/shell/useLayout';
import { type FilterKind, filterKinds, setFilter, useSearchStore } from '@/stores/searchStore';
import { makeStyles } from '@/theme';

/** The filters as chips. A press sets one, through its picker if it has one, and another press removes it. */
export function FilterChips(): ReactElement {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const filters = useSearchStore((state) => state.filters);
  const { wide } = useLayout();
  const options = useFilterOptions();
  const [picking, setPicking] = useState<FilterKind>();
  const choices = picking === 'from' || picking === 'in' ? options[picking] : undefined;

  const labelOf = (kind: FilterKind): string => {
    const [filter, picked] = [t(`filters.${kind}`), filters[kind]];
    if (!picked || kind === 'file' || kind === 'link') return filter;
    const value =
      kind === 'from' || kind === 'in'
        ? (options[kind].find((option) => option.value === picked)?.label ?? t('unknown'))
        : new Date(`${picked}T12:00`).toLocaleDateString(undefined, { dateStyle: 'medium' });
    return t('filled', { filter, value });
  };
  const press = (kind: FilterKind): void => {
    if (filters[kind]) setFilter(kind, undefined);
    else if (kind === 'file' || kind === 'link') setFilter(kind, kind);
    else setPicking(kind);
  };
  const pick = (value: string): void => {
    if (picking) setFilter(picking, value);
    setPicking(undefined);
  };

  return (
    <View>
      {/* One line on a phone, where the keyboard leaves little room. A mouse cannot easily scroll sideways. */}
      <ScrollView
        horizontal={!wide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.chips, wide && styles.wrapped]}
      >
        {filterKinds.map((kind) => {
          const set = Boolean(filters[kind]);
          return <Chip key={kind} label={labelOf(kind)} selected={set} removable={set} onPress={() => press(kind)} />;
        })}
      </ScrollView>
      {picking && (
        <Sheet visible tall={Boolean(choices)} title={t(`filters.${picking}`)} onClose={() => setPicking(undefined)}>
          {choices ? <OptionList options={choices} value="" onPick={pick} /> : <DayPicker onPick={pick} />}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: { flexDirection: 'row', columnGap: space.xs, paddingHorizontal: space.lg },
  wrapped: { flexWrap: 'wrap' },
}));
