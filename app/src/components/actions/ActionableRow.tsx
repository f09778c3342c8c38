import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, Pressable } from 'react-native';
import { onHold } from '@/device/longPress';
import { useRowInput, useSpokenActions } from '@/device/messageRows';
import { byTouch } from '@/device/pointer';
import { openMessageDialog, refreshMessageDialog, type Subject, useMessageDialog } from '@/hooks/actions/messageDialog';
import { RowFocusContext, RowMenuContext } from '@/hooks/actions/rowFocus';
import { actionForKey, type MessageAction } from '@/hooks/actions/useMessageActions';
import { makeStyles } from '@/theme';
import type { Anchor } from '@/utils/rowInput';
import { HoverBar } from './HoverBar';
import { SpokenActions } from './SpokenActions';

interface ActionableRowProps {
  subject: Subject;
  mine: boolean;
  /** A name and a time stand above the text, which leaves the bar room inside the row. */
  headed: boolean;
  tint?: 'mention' | 'highlight';
  children: ReactNode;
}

/** The frame of a message, which answers the mouse, the keyboard and a long press without redrawing what it holds. */
export function ActionableRow({ subject, mine, headed, tint, children }: ActionableRowProps): ReactElement {
  const { message, scope } = subject;
  const styles = useStyles();
  const actions = useRef<MessageAction[]>(null);
  const [hovered, setHovered] = useState(false);
  const [focused, setFocused] = useState(false);
  const spoken = useSpokenActions();
  const inDialog = useMessageDialog(({ open }) => open?.message.id === message.id && open.scope.place === scope.place);
  useEffect(() => refreshMessageDialog(message), [message]);

  function openMenu(anchor?: Anchor): void {
    if (message.deletedAt) return;
    if (byTouch) Keyboard.dismiss();
    openMessageDialog('menu', subject, anchor);
  }

  function onKey(key: string, anchor: Anchor): boolean {
    if (!focused) return false;
    const action = actionForKey(actions.current ?? [], key);
    const run = key === 'Enter' ? openMenu : action?.run;
    run?.(anchor);
    return run !== undefined;
  }

  const input = useRowInput({ onHover: setHovered, onKeyboardFocus: setFocused, onMenu: openMenu, onKey });
  return (
    <Pressable
      role="article"
      accessible={false}
      {...onHold(openMenu)}
      {...input}
      style={[styles.row, mine && styles.mine, (hovered || inDialog) && styles.active, tint && styles[tint]]}
    >
      <RowFocusContext value={focused}>
        <RowMenuContext value={openMenu}>{children}</RowMenuContext>
      </RowFocusContext>
      {(hovered || focused) && (
        <HoverBar subject={subject} actionsRef={actions} style={headed ? styles.barInside : styles.barAbove} />
      )}
      {spoken && <SpokenActions subject={subject} />}
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  row: {
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.sm,
    cursor: 'auto',
    outlineColor: colors.accentText,
    outlineOffset: -line.thick,
  },
  mine: { alignItems: 'flex-end' },
  active: { backgroundColor: colors.hovered },
  mention: { backgroundColor: colors.accentTint },
  highlight: { backgroundColor: colors.accentTint, boxShadow: `inset 0 0 0 ${line.thin}px ${colors.accent}` },
  barInside: { top: -space.sm },
  barAbove: { top: space.xs - size.compact },
}));
