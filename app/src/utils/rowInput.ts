/** The point of the window that a menu opens from. */
export interface Anchor {
  x: number;
  y: number;
}

/** What a mouse and a keyboard report about a message's row. */
export interface RowListeners {
  onHover: (hovered: boolean) => void;
  /** Only for focus that came by keyboard, so that typing after a click sets nothing off. */
  onKeyboardFocus: (focused: boolean) => void;
  onMenu: (anchor: Anchor) => void;
  /** Returns whether the key meant something. */
  onKey: (key: string, anchor: Anchor) => boolean;
}
