import { hasKeys, type KeyHandler } from '@/device/typing';
import type { Format } from './text/formatting';
import { inCodeBlock } from './text/triggers';
import type { Editor } from './useEditor';

// Mod+K, the usual keys for a link, switches conversation.
export const formatKeys: Record<string, Format> = {
  'Mod+B': 'bold',
  'Mod+I': 'italic',
  'Mod+Shift+X': 'strike',
  'Mod+E': 'code',
  'Mod+Shift+E': 'codeBlock',
  'Mod+Shift+8': 'list',
  'Mod+Shift+9': 'quote',
  'Mod+Shift+U': 'link',
};

/** The keys of an editor. `first` are those that something else has a claim on, such as an open picker. */
export function editorKeys(
  editor: Editor,
  submit: () => void,
  first: Record<string, (() => void) | undefined>,
): KeyHandler {
  return (keys, selection) => {
    const format = formatKeys[keys];
    const own: typeof first = {
      Enter: hasKeys() && !inCodeBlock(editor.text, selection.start) ? submit : undefined,
      'Mod+Enter': submit,
      'Mod+Z': () => editor.step('undo'),
      'Mod+Shift+Z': () => editor.step('redo'),
      'Mod+Y': () => editor.step('redo'),
    };
    const action = first[keys] ?? own[keys] ?? (format && (() => editor.format(format)));
    editor.onSelection(selection);
    action?.();
    return Boolean(action);
  };
}
