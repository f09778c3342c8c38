import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useOverhang } from '@/device/messageRows';
import { openMessageDialog, type Subject } from '@/hooks/actions/messageDialog';
import { type MessageAction, useMessageActions } from '@/hooks/actions/useMessageActions';
import { useQuickReactions, useReactions } from '@/hooks/actions/useReactions';
import { makeStyles } from '@/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { BarButton } from './BarButton';

interface HoverBarProps {
  subject: Subject;
  /** Hands the row the actions, for its keys. */
  actionsRef: Ref<MessageAction[]>;
  style: StyleProp<ViewStyle>;
}

/** The commonest actions, over the one message that the mouse or the keyboard is on. */
export function HoverBar({ subject, actionsRef, style }: HoverBarProps): ReactElement | null {
  const { t } = useTranslation('actions');
  const styles = useStyles();
  const bar = useRef<View>(null);
  const actions = useMessageActions(subject);
  const quick = useQuickReactions(3);
  const reactions = useReactions(subject.message);
  useImperativeHandle(actionsRef, () => actions);
  useOverhang(bar);
  if (actions.length === 0) return null;
  return (
    <View ref={bar} role="toolbar" aria-label={t('title')} style={[styles.bar, style]}>
      {actions.some(({ name }) => name === 'react') &&
        quick.map((emoji) => (
          <BarButton key={emoji} label={reactions.labelOf(emoji)} onPress={() => reactions.toggle(emoji)}>
            <Text weight="emoji" allowFontScaling={false} selectable={false}>
              {emoji}
            </Text>
          </BarButton>
        ))}
      {actions
        .filter(({ name }) => name === 'react' || name === 'reply')
        .map(({ name, icon, label, run }) => (
          <BarButton key={name} label={label} onPress={run}>
            <Icon name={icon} tone="secondary" />
          </BarButton>
        ))}
      <BarButton label={t('more')} onPress={(anchor) => openMessageDialog('menu', subject, anchor)}>
        <Icon name="ellipsis-horizontal" tone="secondary" />
      </BarButton>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, line }) => ({
  bar: {
    position: 'absolute',
    right: space.lg,
    flexDirection: 'row',
    borderRadius: radius.sm,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.page,
    boxShadow: `0 ${line.thin}px ${space.xs}px ${colors.shadow}`,
  },
}));
