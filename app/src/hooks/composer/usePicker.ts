import type { Conversation } from '@bpc/protocol';
import { useId, useState } from 'react';
import type { Trigger } from './text/triggers';
import type { Command } from './useCommands';
import type { Editor } from './useEditor';
import { type Suggestion, useSuggestions } from './useSuggestions';

export interface Picker {
  /** The list's id. Each option's is this, a dash and its index. */
  id: string;
  sign: Trigger['sign'];
  suggestions: Suggestion[];
  active: number;
  pick: (suggestion: Suggestion) => void;
  keys: Record<string, () => void>;
}

/** The list that opens over an editor after `@`, `#`, `:` or `/`. Undefined while it is closed. */
export function usePicker(
  editor: Editor,
  conversation: Conversation | undefined,
  commands: Command[] = [],
): Picker | undefined {
  const id = useId();
  const { trigger } = editor;
  const [dismissedAt, setDismissedAt] = useState<number>();
  const [moved, setMoved] = useState<{ text: string; key?: string }>();
  if (dismissedAt !== undefined && trigger?.start !== dismissedAt) setDismissedAt(undefined);
  if (moved && moved.text !== editor.text) setMoved(undefined);
  const suggestions = useSuggestions(conversation, dismissedAt === undefined ? trigger : undefined, commands);
  const active = Math.max(
    0,
    suggestions.findIndex(({ key }) => key === moved?.key),
  );
  const chosen = suggestions[active];
  if (!trigger || !chosen) return undefined;

  const pick = ({ piece, run }: Suggestion): void => {
    editor.insert(piece, trigger);
    run?.();
  };
  const move = (by: number): void =>
    setMoved({ text: editor.text, key: suggestions.at((active + by) % suggestions.length)?.key });
  const keys = {
    ArrowDown: () => move(1),
    ArrowUp: () => move(-1),
    Enter: () => pick(chosen),
    Tab: () => pick(chosen),
    Escape: () => setDismissedAt(trigger.start),
  };
  return { id, sign: trigger.sign, suggestions, active, pick, keys };
}
