import { isEmergencyNumber } from '@bpc/protocol';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallTargetRow } from '@/components/calls/CallTargetRow';
import { SearchField } from '@/components/common/SearchField';
import { SideList } from '@/components/conversations/SideList';
import { useCallTargets } from '@/hooks/calls/useCallTargets';
import { useDialled } from '@/hooks/calls/useDialled';
import type { Channel } from '@/hooks/lines/useChannels';
import { makeStyles } from '@/theme';
import { ListPlaceholder } from '../shell/ListPlaceholder';

interface RecipientPickerProps {
  channel?: Channel;
  onPick: (number: string) => void;
}

/** Finds a contact's number, or takes a typed one. Colleagues are written to in Messages. */
export function RecipientPicker({ channel = 'sms', onPick }: RecipientPickerProps): ReactElement {
  const { t } = useTranslation(['texts', 'fax']);
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const dialled = useDialled(query)?.number;
  const { targets: found, request } = useCallTargets(query);
  const targets = found.flatMap(({ number, ...target }) =>
    number && !isEmergencyNumber(number) && (!target.userId || number === dialled) ? { ...target, number } : [],
  );
  const nothing = isEmergencyNumber(query)
    ? { message: t('picker.emergency'), detail: t('picker.emergencyHint') }
    : { message: t(query.trim() ? 'picker.none' : 'picker.start'), detail: t('picker.hint') };
  // Enter takes only what cannot be mistaken, since results for a name arrive late.
  const pickTyped = (): void => {
    if (dialled?.startsWith('+')) onPick(dialled);
  };
  return (
    <>
      <View style={styles.search}>
        <SearchField
          autoFocus
          label={t('picker.field')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={pickTyped}
        />
      </View>
      <SideList
        data={targets}
        renderItem={({ item }) => (
          <CallTargetRow
            target={item}
            icon={channel === 'fax' ? 'print-outline' : 'chatbox-outline'}
            action={t(channel === 'fax' ? 'fax:faxName' : 'textName', { name: item.name })}
            onPress={() => onPick(item.number)}
          />
        )}
        ListEmptyComponent={<ListPlaceholder request={request} icon="search-outline" {...nothing} />}
      />
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({ search: { paddingHorizontal: space.lg, paddingVertical: space.sm } }));
