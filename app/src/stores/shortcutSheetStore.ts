import { create } from 'zustand';

type ShortcutSheet = 'switcher' | 'help';

export const useShortcutSheet = create<{ open?: ShortcutSheet }>(() => ({}));

/** Without a name, it closes the one that is open. */
export function showShortcutSheet(open?: ShortcutSheet): void {
  useShortcutSheet.setState({ open });
}
