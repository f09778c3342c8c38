import { type AlwaysThrough, alwaysThroughSchema, limits } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '@/components/common/Chip';
import { type Option, OptionList } from '@/components/common/OptionList';
import { Section } from '@/components/common/Section';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { useColleagues } from '@/hooks/session/usePeople';
import { useEngine, useMyId } from '@/hooks/session/useWorkspace';
import { makeStyles } from '@/theme';
import { ContactListView } from '../contacts/ContactListView';
import { ContactChip } from './ContactChip';

type Kind = keyof AlwaysThrough;

const icons = { people: 'person-add-outline', rooms: 'chatbubbles-outline', contacts: 'id-card-outline' } as const;

interface AlwaysThroughSectionProps {
  passes: AlwaysThrough;
  onChange: (passes: AlwaysThrough) => void;
}

/** The people, rooms and contacts that reach me even when I am off. */
export function AlwaysThroughSection({ passes, onChange }: AlwaysThroughSectionProps): ReactElement {
  const { t } = useTranslation('hours', { keyPrefix: 'through' });
  const styles = useStyles();
  const myId = useMyId();
  const colleagues = useColleagues();
  const conversations = useStore(useEngine().conversations.store, ({ byId }) => byId);
  const [adding, setAdding] = useState<Kind>();
  const options: Record<'people' | 'rooms', Option[]> = {
    people: [...colleagues.values()].flatMap(({ id, displayName }) =>
      id === myId ? [] : { value: id, label: displayName },
    ),
    rooms: [...conversations.values()].flatMap(({ id, name }) => (name ? { value: id, label: name } : [])),
  };
  function add(kind: Kind, id: string): void {
    onChange({ ...passes, [kind]: [...new Set([...passes[kind], id])] });
    setAdding(undefined);
  }
  function chip(kind: Kind, id: string): ReactElement {
    const remove = (): void => onChange({ ...passes, [kind]: passes[kind].filter((other) => other !== id) });
    if (kind === 'contacts') return <ContactChip key={id} id={id} onRemove={remove} />;
    const label = options[kind].find(({ value }) => value === id)?.label ?? t('gone');
    return <Chip key={id} removable label={label} onPress={remove} />;
  }
  const kinds = alwaysThroughSchema.keyof().options;
  return (
    <Section title={t('title')}>
      <Text variant="small" tone="secondary">
        {t('detail')}
      </Text>
      <View style={styles.chips}>{kinds.flatMap((kind) => passes[kind].map((id) => chip(kind, id)))}</View>
      {kinds.map((kind) => (
        <SettingRow
          key={kind}
          icon={icons[kind]}
          label={t(kind)}
          disabled={passes[kind].length >= limits.alwaysThrough}
          onPress={() => setAdding(kind)}
        />
      ))}
      {adding && (
        <Sheet tall visible title={t(adding)} onClose={() => setAdding(undefined)}>
          {adding === 'contacts' ? (
            <ContactListView source="work" onPick={({ id }) => add(adding, id)} />
          ) : (
            <OptionList options={options[adding]} value="" onPick={(id) => add(adding, id)} />
          )}
        </Sheet>
      )}
    </Section>
  );
}

const useStyles = makeStyles(({ space }) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
}));
