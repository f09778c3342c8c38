import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallStage } from '@/components/calls/CallStage';
import { CallTag } from '@/components/calls/CallTag';
import { ControlRow } from '@/components/calls/ControlRow';
import { Keypad } from '@/components/calls/Keypad';
import { PartyHeading } from '@/components/calls/PartyHeading';
import { RoundControl } from '@/components/calls/RoundControl';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useFocusReturn } from '@/device/focusReturn';
import { useAttempt } from '@/hooks/calls/useAttempt';
import { type CallPanel, type Joining, useCallActions } from '@/hooks/calls/useCallActions';
import { useOtherParty } from '@/hooks/calls/useOtherParty';
import { useTypedKeys } from '@/hooks/calls/useTypedKeys';
import { usePersonName } from '@/hooks/chat/usePersonName';
import { useCallerCard } from '@/hooks/customers/useCallerCard';
import { useCoverLine } from '@/hooks/hours/useCoverLine';
import { useOffline } from '@/hooks/session/useOffline';
import { minimiseCall, type OwnCall } from '@/stores/callStore';
import type { CallEngine } from '@/sync/calls/callEngine';
import { makeStyles } from '@/theme';
import { SaveContactButton } from '../contacts/SaveContactButton';
import { CallerCardView } from '../customers/CallerCardView';
import { CallNoteView } from '../customers/CallNoteView';
import { CallControls } from './CallControls';
import { CallFacts } from './CallFacts';
import { CallStatus } from './CallStatus';
import { PartyPicker } from './PartyPicker';

interface ActiveCallViewProps {
  call: OwnCall;
  engine: CallEngine;
  panel: CallPanel | undefined;
  setPanel: (panel: CallPanel | undefined) => void;
}

/** The call that I am in. The keypad and the pickers take the place of the controls, and End stays. */
export function ActiveCallView({ call, engine, panel, setPanel }: ActiveCallViewProps): ReactElement {
  const { t } = useTranslation(['liveCall', 'common']);
  const styles = useStyles();

  const { failure, attempt } = useAttempt();
  const actions = useCallActions(call.id);
  const party = useOtherParty(call);
  const nameOf = usePersonName();
  const offline = useOffline();
  const { record } = call;
  // After a transfer, the card's caller may no longer be the one on the line.
  const about = useCallerCard(party.name === record?.caller.name ? record : undefined);
  // A caller's card or a list of participants needs the picture's room.
  const isFull = record !== undefined && (record.remoteUserId === null || record.participants.length > 1);
  const coverLine = useCoverLine(record);
  const warning = call.sound === 'stalled' ? t('stalled') : offline ? t('offline') : undefined;
  const pressKey = (key: string): void => void attempt(actions.pressKey(key));
  useTypedKeys(panel === 'keypad' ? 'call' : undefined, pressKey);
  useFocusReturn(panel !== undefined);
  const bringIn = async (how: Joining, to: string, anyway?: boolean): Promise<void> => {
    if (await attempt(actions.bringIn(how, to, anyway))) setPanel(undefined);
  };
  const top = (
    <View style={styles.top}>
      {panel ? (
        <IconButton icon="chevron-back" label={t('common:back')} onPress={() => setPanel(undefined)} />
      ) : (
        <IconButton icon="chevron-down" label={t('minimise')} onPress={() => minimiseCall(true)} />
      )}
      <Text variant="strong" style={styles.title}>
        {panel && t(panel)}
      </Text>
      {record?.simulated && <CallTag icon="flask-outline" text={t('simulated')} tone="accent" />}
    </View>
  );
  const foot = (
    <ControlRow>
      <RoundControl kind="end" icon="call" label={t('end')} onPress={() => engine.end()} />
    </ControlRow>
  );
  return (
    <CallStage top={top} foot={foot}>
      <PartyHeading
        party={party}
        about={panel ? undefined : about}
        userId={party.userId}
        compact={panel !== undefined || isFull}
      >
        <CallStatus call={call} tone="secondary" />
        {coverLine && <CallTag icon="moon-outline" text={coverLine} />}
        {record?.recordedBy && (
          <CallTag icon="radio-button-on" tone="danger" text={t('recordingBy', { name: nameOf(record.recordedBy) })} />
        )}
        {actions.tones && (panel ?? 'keypad') === 'keypad' ? (
          <CallTag icon="keypad-outline" text={t('pressed', { tones: actions.tones })} />
        ) : null}
      </PartyHeading>
      <Notice kind="error" message={failure ?? warning} />
      {/* Hidden and not removed, so that the focus can go back to the control that opened a panel. */}
      <View style={panel ? styles.hidden : styles.main}>
        {record && <SaveContactButton variant="link" remote={record} onLeave={() => minimiseCall(true)} />}
        {record && call.seated && <CallFacts record={record} />}
        <CallControls
          call={call}
          engine={engine}
          actions={actions}
          onAttempt={(work) => void attempt(work)}
          onOpen={setPanel}
        />
        {record && <CallerCardView record={record} />}
        {record && <CallNoteView record={record} />}
      </View>
      {panel === 'keypad' && (
        <View style={styles.low}>
          <Keypad onKey={pressKey} />
        </View>
      )}
      {panel && panel !== 'keypad' && record && (
        <PartyPicker how={panel} record={record} onPick={(to, anyway) => bringIn(panel, to, anyway)} />
      )}
    </CallStage>
  );
}

const useStyles = makeStyles(({ space }) => ({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    paddingRight: space.sm,
  },
  title: { flexGrow: 1 },
  main: { flexGrow: 1, gap: space.lg },
  hidden: { display: 'none' },
  low: { marginTop: 'auto' },
}));
