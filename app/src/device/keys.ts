/** A key pressed anywhere in the app. */
export interface Stroke {
  key: string;
  /** Ctrl, or Cmd on a Mac. */
  command: boolean;
  alt: boolean;
  shift: boolean;
  /** The focus is in a text field. */
  typing: boolean;
  /** A sheet or a dialog is open. */
  covered: boolean;
}

/** What the keyboard calls its modifiers, or undefined where the app takes no shortcuts. */
export const modifierNames: { command: string; alt: string } | undefined = undefined;

/** Hears each key before anything else does. `take` returns true to keep it. Returns a way to stop. */
export const watchStrokes: (take: (stroke: Stroke) => boolean) => () => void = () => () => {};

/** Hears Esc when no sheet or field has used it. Returns a way to stop. */
export const watchEscape: (escape: () => void) => () => void = () => () => {};

/** Props that open a control's menu by right click or by key. Phones have the long press. */
export const menuTriggerProps: (open: () => void) => object = () => ({});
