import { limits } from '@bpc/protocol';
import { type ReactElement, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { SettingRow } from '@/components/common/SettingRow';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { PeoplePicker } from '@/components/conversations/PeoplePicker';
import { MemberList } from '@/components/rooms/MemberList';
import type { MeetingFormControl } from '@/hooks/meetings/useMeetingForm';
import { useColleagues } from '@/hooks/session/usePeople';
import { useMyId } from '@/hooks/session/useWorkspace';

interface InviteesFieldProps {
  control: MeetingFormControl;
}

/** The colleagues who are invited, and a sheet to pick more. */
export function InviteesField({ control }: InviteesFieldProps): ReactElement {
  const { t } = useTranslation(['meetings', 'conversations']);
  const myId = useMyId();
  const people = useColleagues();
  const [picking, setPicking] = useState(false);
  const { value: ids, onChange } = useController({ control, name: 'inviteeIds' }).field;
  const others = useMemo(() => [...people.values()].filter(({ id }) => id !== myId), [people, myId]);
  const invited = useMemo(() => ids.flatMap((id) => people.get(id) ?? []), [people, ids]);
  const isFull = ids.length >= limits.meetingInvites;
  return (
    <View>
      <Text variant="label">{t('form.colleagues')}</Text>
      <SettingRow chevron icon="person-add-outline" label={t('form.invite')} onPress={() => setPicking(true)} />
      <MemberList members={invited} onRemove={(person) => onChange(ids.filter((id) => id !== person.id))} />
      <Sheet tall visible={picking} title={t('form.invite')} onClose={() => setPicking(false)}>
        <PeoplePicker
          people={others}
          pickedIds={ids}
          fullMessage={isFull ? t('form.tooMany', { count: limits.meetingInvites }) : undefined}
          onChange={(change) => onChange(typeof change === 'function' ? change(ids) : change)}
        >
          <Button label={t('conversations:picker.done')} onPress={() => setPicking(false)} />
        </PeoplePicker>
      </Sheet>
    </View>
  );
}
