import { type RefObject, useEffect, useMemo } from 'react';
import { isCovered, isField } from './pageState';

interface Visit {
  screen: string;
  opener?: HTMLElement;
}

const mostVisits = 50;

/** The way to the screen in front, which is the last. */
let visits: Visit[] = [];
/** A menu's items go with the menu, so controls in dialogs do not count. */
let lastControl: HTMLElement | undefined;
/** Undefined once a pointer has been used since. */
let lastKey: KeyboardEvent | undefined;
let stopPlacing: (() => void) | undefined;

function noteInput(event: Event): void {
  lastKey = event instanceof KeyboardEvent ? event : undefined;
  stopPlacing?.();
}
addEventListener('keydown', noteInput, true);
addEventListener('pointerdown', noteInput, true);
addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLElement && !target.closest('[aria-modal]')) lastControl = target;
});

const isShown = (element: Element): boolean =>
  element.getClientRects().length > 0 && getComputedStyle(element).visibility === 'visible';

/** Notes an arrival. On a return it gives the controls that led away, latest first. */
function arrive(visit: Visit): HTMLElement[] | undefined {
  const index = visits.findIndex(({ screen }) => screen === visit.screen);
  if (index < 0) {
    visits = [...visits.slice(-mostVisits), visit];
    return undefined;
  }
  return visits
    .splice(index + 1)
    .flatMap(({ opener }) => opener ?? [])
    .reverse();
}

function headingIn(area: Element | null): HTMLElement | undefined {
  const heading = [...(area?.querySelectorAll('h1') ?? [])].find(isShown);
  if (!heading) return undefined;
  heading.tabIndex = -1;
  heading.style.outlineStyle = lastKey ? '' : 'none';
  return heading;
}

/** Where the focus belongs now, or undefined to leave it where it is. */
function placeFor(frame: HTMLElement, opener?: HTMLElement, ledAway?: HTMLElement[]): HTMLElement | undefined {
  const active = document.activeElement;
  // A tap must not bring up the keyboard of a field that was left long ago.
  const control = ledAway?.find((each) => isShown(each) && (lastKey || !isField(each)));
  if (!active || active === document.body || !isShown(active)) {
    // When wide, a tab's first screen is an empty pane, and its heading stands over the list.
    return control ?? headingIn(frame) ?? (ledAway && headingIn(frame.closest('[role="main"]')));
  }
  if (!opener || lastKey?.key.startsWith('Arrow')) return undefined;
  // A composer takes the focus on every return, which would cost a keyboard user their place.
  const wentBackByKey = lastKey && (lastKey.key === 'Escape' || !isField(lastKey.target));
  if (frame.contains(active)) return wentBackByKey && control ? control : undefined;
  return active === opener && !isField(active) && active.role !== 'tab' ? headingIn(frame) : undefined;
}

/** A screen may wait for its code or data, or a dialog for its exit, so this watches until the person's next move. */
function keepPlaced(frame: HTMLElement, visit: Visit): () => void {
  const ledAway = arrive(visit);
  let { opener } = visit;
  let request = 0;
  const place = (): void => {
    const target = isCovered() ? undefined : placeFor(frame, opener, ledAway);
    if (!target) return;
    target.focus({ preventScroll: true });
    // From here on, only a lost focus is moved.
    opener = undefined;
  };
  const placeSoon = (): void => {
    cancelAnimationFrame(request);
    request = requestAnimationFrame(place);
  };
  const changes = new MutationObserver(placeSoon);
  changes.observe(document.body, { subtree: true, childList: true, attributeFilter: ['hidden', 'aria-modal'] });
  placeSoon();
  return () => {
    changes.disconnect();
    cancelAnimationFrame(request);
  };
}

/**
 * Moves the focus to the heading of a screen that opens, and on a return to the control that led away. `screen` names
 * what `frame` shows while that is in front.
 */
export function useScreenFocus(frame: RefObject<HTMLElement | null>, screen: string | undefined): void {
  // Read while rendering, since a field inside may take the focus before any effect runs.
  const visit = useMemo(() => (screen ? { screen, opener: lastControl } : undefined), [screen]);
  useEffect(() => {
    if (!visit || !frame.current) return;
    // A page that has just loaded is read from its top.
    if (visits.length === 0) return void arrive(visit);
    stopPlacing = keepPlaced(frame.current, visit);
    return stopPlacing;
  }, [frame, visit]);
}
