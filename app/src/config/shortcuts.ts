/** What the list of shortcuts shows: an action, then its keys. `command` and `alt` take the keyboard's own names. */
export const shortcutGroups = [
  {
    group: 'moving',
    shortcuts: [
      ['switcher', 'command', 'K'],
      ['step', 'alt', '↑ ↓'],
      ['stepUnread', 'alt', 'Shift', '↑ ↓'],
      ['rowMenu', '.'],
      ['close', 'Esc'],
      ['help', '?'],
      ['helpAnywhere', 'command', '/'],
    ],
  },
  {
    group: 'writing',
    shortcuts: [
      ['send', 'Enter'],
      ['newLine', 'Shift', 'Enter'],
      ['editLast', '↑'],
    ],
  },
] as const;
