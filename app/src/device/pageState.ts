/** A sheet, a dialog, a call or a meeting lies over the page. */
export const isCovered = (): boolean => document.querySelector('[aria-modal="true"]') !== null;

export const isField = (target: EventTarget | null): boolean =>
  target instanceof Element && target.matches('input, textarea');
