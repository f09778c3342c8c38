import { useEffect, useMemo } from 'react';

/** A dialog can take a few frames to go, and holds the focus until then. */
const framesToWait = 20;

function giveBack(opener: HTMLElement, frames: number): void {
  const { activeElement, body } = document;
  if (activeElement === opener || frames === 0) return;
  // A dialog underneath takes a lost focus to its own first or last control.
  const buttons = [...(opener.closest('[aria-modal]')?.querySelectorAll('button') ?? [])];
  if ([body, buttons[0], buttons.at(-1)].some((place) => place === activeElement))
    opener.focus({ preventScroll: true });
  requestAnimationFrame(() => giveBack(opener, frames - 1));
}

/** When something closes and takes the focus with it, gives that back to the control that opened it. */
export function useFocusReturn(open: boolean): void {
  // Read while rendering, since a field inside may take the focus before any effect runs.
  const opener = useMemo(() => (open ? document.activeElement : null), [open]);
  useEffect(() => {
    if (!(opener instanceof HTMLElement)) return;
    return () => void requestAnimationFrame(() => giveBack(opener, framesToWait));
  }, [opener]);
}
