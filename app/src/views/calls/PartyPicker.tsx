import type { CallRecord, Presence } from '@bpc/protocol';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallTargetRow } from '@/components/calls/CallTargetRow';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { SearchField } from '@/components/common/SearchField';
import { Text } from '@/components/common/Text';
import { hasKeys } from '@/device/typing';
import type { Joining } from '@/hooks/calls/useCallActions';
import { useCallTargets } from '@/hooks/calls/useCallTargets';
import { useDutyCheck } from '@/hooks/calls/useDutyCheck';
import { useAbsenceWords } from '@/hooks/hours/useAbsenceWords';
import { makeStyles } from '@/theme';
import { ListPlaceholder } from '../shell/ListPlaceholder';
import { OffDutyRoutes } from './OffDutyRoutes';

interface PartyPickerProps {
  how: Joining;
  record: CallRecord;
  onPick: (to: string, anyway?: boolean) => Promise<void>;
}

const shownTargets = 30;

/** Finds someone to transfer a call to or to add to it. If they are off duty it asks in place, since no sheet opens over a call. */
export function PartyPicker({ how, record: { participants }, onPick }: PartyPickerProps): ReactElement {
  const { t } = useTranslation(['liveCall', 'offDuty']);
  const styles = useStyles();
  const checkDuty = useDutyCheck();
  const wordsFor = useAbsenceWords();
  const [query, setQuery] = useState('');
  const [asked, setAsked] = useState<{ to: string; callee: Presence }>();
  const { mutate: pick, isPending } = useMutation({
    mutationFn: ({ to, anyway }: { to: string; anyway?: boolean }) => onPick(to, anyway),
  });
  const { targets, request } = useCallTargets(query);
  const present = participants.map(({ remoteUserId, remoteNumber }) => remoteUserId ?? remoteNumber);
  const found = targets.filter(({ userId, number }) => !present.includes(userId ?? number));
  const choose = (to: string): void => checkDuty(to, (callee) => (callee ? setAsked({ to, callee }) : pick({ to })));

  if (isPending) return <LoadingState />;
  if (asked) {
    return (
      <View role="alert" style={styles.question}>
        <Text variant="strong" centered>
          {wordsFor(asked.callee).state}
        </Text>
        <OffDutyRoutes
          how={how}
          callee={asked.callee}
          presentIds={present}
          onChoose={(anyway) => pick({ to: asked.to, anyway })}
        />
        <Button variant="link" label={t('offDuty:other')} onPress={() => setAsked(undefined)} />
      </View>
    );
  }
  return (
    <>
      <SearchField autoFocus={hasKeys()} label={t('pick.field')} value={query} onChangeText={setQuery} />
      {found.length === 0 && <ListPlaceholder request={request} message={t('pick.none')} />}
      <View style={styles.rows}>
        {found.slice(0, shownTargets).map((target) => (
          <CallTargetRow
            key={target.key}
            target={target}
            icon={how === 'add' ? 'person-add-outline' : 'arrow-redo-outline'}
            action={t(`pick.${how}`, { name: target.name })}
            onPress={() => choose(target.to)}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  rows: { marginHorizontal: -space.lg },
  question: { gap: space.md },
}));
