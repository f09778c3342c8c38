import {
  type FocusEvent,
  type KeyboardEvent as ReactKeyboardEvent,
  type MouseEvent,
  type PointerEvent,
  type RefObject,
  useLayoutEffect,
} from 'react';
import type { RowListeners } from '@/utils/rowInput';
import { byTouch } from './pointer';

const rowSelector = '[data-message]';

/** React also hands a row the events of dialogs that its parts have opened. */
const happenedIn = ({ currentTarget, target }: FocusEvent | MouseEvent): boolean =>
  currentTarget.contains(target as Node);

export function useRowInput({ onHover, onKeyboardFocus, onMenu, onKey }: RowListeners): object {
  return {
    dataSet: { message: '' },
    tabIndex: -1,
    onPointerMove: (event: PointerEvent) => onHover(!byTouch && event.pointerType === 'mouse' && happenedIn(event)),
    onPointerLeave: () => onHover(false),
    onFocus: (event: FocusEvent) => onKeyboardFocus(happenedIn(event) && event.target.matches(':focus-visible')),
    onBlur: (event: FocusEvent) => event.currentTarget.contains(event.relatedTarget) || onKeyboardFocus(false),
    onContextMenu(event: PointerEvent) {
      // A link and a selection keep the browser's own menu.
      const selecting = !byTouch && getSelection()?.isCollapsed === false;
      if (!happenedIn(event) || selecting || (event.target as Element).closest('a')) return;
      event.preventDefault();
      if (!byTouch || event.nativeEvent.pointerType === 'mouse') onMenu({ x: event.clientX, y: event.clientY });
    },
    onKeyDown(event: ReactKeyboardEvent) {
      const { key, ctrlKey, metaKey, altKey, repeat, target, currentTarget } = event;
      if (target !== currentTarget || ctrlKey || metaKey || altKey || repeat) return;
      const { left, width, top } = currentTarget.getBoundingClientRect();
      if (onKey(key, { x: left + width / 2, y: top })) event.preventDefault();
    },
  };
}

export function useOverhang(part: RefObject<HTMLElement | null>): void {
  useLayoutEffect(() => {
    // The list clips each row to its own box.
    const style = part.current?.closest<HTMLElement>('[style*="contain:"]')?.style;
    if (!style) return;
    const { contain, zIndex } = style;
    Object.assign(style, { contain: 'layout style', zIndex: '1' });
    return () => void Object.assign(style, { contain, zIndex });
  }, [part]);
}

/** A browser's screen reader has no menu of actions. It uses the keys. */
export const useSpokenActions = (): boolean => false;

/** Up and Down lead from a timeline to the last message in view, and from a message to its neighbours. */
function moveBetweenRows(event: KeyboardEvent): void {
  const { key, altKey, ctrlKey, metaKey, shiftKey, target } = event;
  if ((key !== 'ArrowUp' && key !== 'ArrowDown') || altKey || ctrlKey || metaKey || shiftKey) return;
  const list = target instanceof Element && target.closest('[role="region"]');
  if (!list) return;
  const { top: listTop, bottom: listBottom } = list.getBoundingClientRect();
  // The list keeps its rows in any order, and parks spare ones above its content.
  const rows = [...list.querySelectorAll<HTMLElement>(rowSelector)]
    .map((row) => ({ row, top: row.getBoundingClientRect().top }))
    .filter(({ top }) => top >= listTop - list.scrollHeight)
    .sort((a, b) => a.top - b.top);
  const index = rows.findIndex(({ row }) => row.contains(target));
  const next =
    index < 0 ? rows.filter(({ top }) => top < listBottom).at(-1) : rows[index + (key === 'ArrowUp' ? -1 : 1)];
  if (!next) return;
  event.preventDefault();
  next.row.focus({ preventScroll: true });
  next.row.scrollIntoView({ block: 'nearest' });
}

export function watchRowInput(): () => void {
  document.addEventListener('keydown', moveBetweenRows);
  return () => document.removeEventListener('keydown', moveBetweenRows);
}
