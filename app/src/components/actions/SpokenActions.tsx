import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openMessageDialog, type Subject } from '@/hooks/actions/messageDialog';
import { useMessageActions } from '@/hooks/actions/useMessageActions';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SpokenActionsProps {
  subject: Subject;
}

/** A message's actions for VoiceOver and TalkBack. On the message itself, they would hide its links. */
export function SpokenActions({ subject }: SpokenActionsProps): ReactElement | null {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const actions = useMessageActions(subject);
  if (actions.length === 0) return null;
  return (
    <Touchable
      aria-label={t('title')}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) => actions.find(({ name }) => name === nativeEvent.actionName)?.run()}
      onPress={() => openMessageDialog('menu', subject)}
      style={styles.target}
    >
      <Icon name="ellipsis-horizontal" tone="secondary" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ size }) => ({
  target: { width: size.touch, height: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
