import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';
import { usePeople } from '@/hooks/session/usePeople';
import { makeStyles } from '@/theme';
import { Chip } from '../common/Chip';

interface PickedPeopleProps {
  ids: string[];
  onRemove: (id: string) => void;
}

/** The people chosen so far, on one line that keeps the latest in view. */
export function PickedPeople({ ids, onRemove }: PickedPeopleProps): ReactElement | null {
  const styles = useStyles();
  const people = usePeople();
  const scroll = useRef<ScrollView>(null);
  if (ids.length === 0) return null;
  return (
    <ScrollView
      ref={scroll}
      horizontal
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scroll.current?.scrollToEnd({ animated: false })}
      style={styles.line}
      contentContainerStyle={styles.chips}
    >
      {ids.map((id) => (
        <Chip key={id} removable label={people.get(id)?.displayName ?? ''} onPress={() => onRemove(id)} />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ space }) => ({ line: { flexGrow: 0 }, chips: { gap: space.sm } }));
