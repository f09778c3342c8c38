import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/common/Sheet';
import { ShortcutList } from '@/components/shortcuts/ShortcutList';
import type { Stroke } from '@/device/keys';
import { useChatWith } from '@/hooks/conversations/useChatWith';
import { useSearchShortcut } from '@/hooks/search/useStartSearch';
import { useGoTo } from '@/hooks/shell/useGoTo';
import { useStrokes } from '@/hooks/shortcuts/useStrokes';
import type { SwitcherTarget } from '@/hooks/shortcuts/useSwitcherTargets';
import { showShortcutSheet, useShortcutSheet } from '@/stores/shortcutSheetStore';
import { Switcher } from './Switcher';

function sheetFor({ key, command, alt, shift, typing }: Stroke): 'switcher' | 'help' | undefined {
  if (alt) return undefined;
  if (command && !shift && key.toLowerCase() === 'k') return 'switcher';
  return (command ? key === '/' : key === '?' && !typing) ? 'help' : undefined;
}

const close = (): void => showShortcutSheet();

/** The switcher and the list of shortcuts, with the keys that open them from any tab. */
export function ShortcutHost(): ReactElement | null {
  const { t } = useTranslation('inbox');
  const goTo = useGoTo();
  const { open } = useShortcutSheet();
  const openConversation = (conversationId: string): void => goTo('Conversation', { conversationId });
  const chatWith = useChatWith(openConversation);
  const pick = ({ id, conversation }: SwitcherTarget): void => {
    close();
    (conversation ? openConversation : chatWith)(id);
  };

  useSearchShortcut();
  useEffect(() => close, []);
  useStrokes((stroke) => {
    const wanted = sheetFor(stroke);
    // Another sheet may hold something half typed.
    if (!wanted || (stroke.covered && !open)) return false;
    showShortcutSheet(wanted === open ? undefined : wanted);
    return true;
  });

  if (!open) return null;
  return (
    <Sheet visible tall title={t(`${open}.title`)} onClose={close}>
      {open === 'switcher' ? <Switcher onPick={pick} /> : <ShortcutList />}
    </Sheet>
  );
}
