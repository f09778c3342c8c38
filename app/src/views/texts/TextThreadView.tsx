import { canDial, isEmergencyNumber, type TextLine } from '@bpc/protocol';
import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallButton } from '@/components/calls/CallButton';
import { Column } from '@/components/chat/Column';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { AboveKeyboard } from '@/device/keyboard';
import { useCallerTitle } from '@/hooks/calls/useCallerTitle';
import { useCanSend } from '@/hooks/lines/useCanSend';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useTextLine } from '@/hooks/texts/useTextLine';
import { makeStyles } from '@/theme';
import { ScreenTop } from '../shell/ScreenTop';
import { NoNumberNote } from '../lines/NoNumberNote';
import { StrandedDraft } from './StrandedDraft';
import { TextComposer } from './TextComposer';
import { TextHistory } from './TextHistory';

interface TextThreadViewProps {
  party: string;
}

function whyClosed(line: TextLine): 'closed.name' | 'closed.withheld' | 'closed.optedOut' | 'picker.emergency' | false {
  if (line.remoteKind === 'name' || line.remoteKind === 'withheld') return `closed.${line.remoteKind}`;
  if (line.remoteKind === 'short' && isEmergencyNumber(line.with)) return 'picker.emergency';
  return line.optedOut && 'closed.optedOut';
}

/** My texts with one outside party, and the composer or the reason why I cannot write. */
export function TextThreadView({ party }: TextThreadViewProps): ReactElement {
  const { t } = useTranslation(['texts', 'liveCall', 'shell']);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const goTo = useGoTo();
  const listRef = useRef<LegendListRef>(null);
  const line = useTextLine(party);

  const { title, detail, name } = useCallerTitle()(line);
  const closed = whyClosed(line);
  const open = useCanSend('sms') && !closed;
  const actions = canDial(line.remoteKind) && (
    <>
      {!name && line.caller.label !== 'none' && (
        <IconButton
          icon="person-add-outline"
          label={t('shell:titles.SaveNumber')}
          onPress={() => goTo('SaveNumber', { number: party })}
        />
      )}
      <CallButton to={party} name={title} />
    </>
  );
  return (
    <AboveKeyboard style={styles.pane}>
      <ScreenTop title={title} subtitle={detail || undefined} actions={actions} />
      <TextHistory name={title} canRetry={open} party={party} listRef={listRef} />
      <View style={{ paddingBottom: bottom }}>
        <Column style={styles.dock}>
          {open ? (
            <TextComposer line={line} onSent={() => void listRef.current?.scrollToEnd({ animated: false })} />
          ) : (
            <>
              <StrandedDraft party={party} />
              {closed ? <Notice message={t(closed)} /> : <NoNumberNote channel="sms" />}
              {line.simulated && (
                <Text centered variant="caption" tone="secondary">
                  {t('liveCall:simulated')}
                </Text>
              )}
            </>
          )}
        </Column>
      </View>
    </AboveKeyboard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  pane: { flex: 1 },
  dock: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.md },
}));
