import { workStore } from './workStore';

type ShortcutSheet = 'switcher' | 'help';

export const useShortcutSheet = workStore<{ open?: ShortcutSheet }>(() => ({}));

/** Without a name, it closes the one that is open. */
export function showShortcutSheet(open?: ShortcutSheet): void {
  useShortcutSheet.setState({ open });
}
