import { useTranslation } from 'react-i18next';
import { useMessageKeys } from '../actions/useMessageKeys';
import { formatKeys } from '../composer/editorKeys';

interface ShortcutGroup {
  title: string;
  /** `Mod` stands for Ctrl, or Cmd on a Mac. */
  shortcuts: { label: string; keys: string[] }[];
}

const moving = [
  ['switcher', 'Mod+K'],
  ['search', 'Mod+F'],
  ['step', 'Alt+↑ ↓'],
  ['stepUnread', 'Alt+Shift+↑ ↓'],
  ['rowMenu', '.'],
  ['close', 'Esc'],
  ['help', '?'],
  ['helpAnywhere', 'Mod+/'],
] as const;

const writing = [
  ['send', 'Enter'],
  ['newLine', 'Shift+Enter'],
  ['sendAnywhere', 'Mod+Enter'],
  ['editLast', '↑'],
] as const;

/** Every shortcut of the app, in words. */
export function useShortcutGroups(): ShortcutGroup[] {
  const { t } = useTranslation(['inbox', 'composer', 'actions']);
  const messageKeys = useMessageKeys();
  const worded = (list: typeof moving | typeof writing): ShortcutGroup['shortcuts'] =>
    list.map(([action, keys]) => ({ label: t(`help.actions.${action}`), keys: keys.split('+') }));
  const formats = Object.entries(formatKeys).map(([keys, format]) => ({
    label: t(`composer:format.${format}`),
    keys: keys.split('+'),
  }));
  return [
    { title: t('help.groups.moving'), shortcuts: worded(moving) },
    { title: t('help.groups.writing'), shortcuts: [...worded(writing), ...formats] },
    { title: t('actions:keys.title'), shortcuts: messageKeys },
  ];
}
