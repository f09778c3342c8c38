import type { CallRecord } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallTargetRow } from '@/components/calls/CallTargetRow';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import type { Joining } from '@/hooks/calls/useCallActions';
import { useCallTargets } from '@/hooks/calls/useCallTargets';
import { makeStyles } from '@/theme';

interface PartyPickerProps {
  how: Joining;
  record: CallRecord;
  onPick: (to: string) => void;
}

const shownTargets = 30;

/** Finds a colleague or a contact, or takes a number, to transfer a call to or to add to it. */
export function PartyPicker({ how, record: { participants }, onPick }: PartyPickerProps): ReactElement {
  const { t } = useTranslation('liveCall');
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const present = participants.map(({ remoteUserId, remoteNumber }) => remoteUserId ?? remoteNumber);
  const found = useCallTargets(query).filter(({ to }) => !present.includes(to));
  return (
    <>
      <SearchField label={t('pick.field')} value={query} onChangeText={setQuery} />
      {found.length === 0 && (
        <Text tone="secondary" centered>
          {t('pick.none')}
        </Text>
      )}
      <View style={styles.rows}>
        {found.slice(0, shownTargets).map((target) => (
          <CallTargetRow
            key={target.key}
            target={target}
            action={t(`pick.${how}`, { name: target.name })}
            onPress={() => onPick(target.to)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ rows: { marginHorizontal: -space.lg } }));
