import { type RefObject, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { select } from '@/device/typing';
import { loadEmoji } from '@/utils/emoji';
import { useReferenceLabel } from '../messaging/useReferenceLabel';
import { type Format, formatters, lineBreak, replaced, type Writing } from './text/formatting';
import { bodyOf, caretAt, liveMarks, type Mark, type Range, showBody, spliceBetween } from './text/shownText';
import { type Trigger, triggerAt } from './text/triggers';
import { type Snapshot, UndoHistory } from './text/undoHistory';

/** Where a body is kept. `read` is never behind, as a render can be while someone types fast. */
export interface BodySource {
  body: string;
  read: () => string;
  write: (body: string) => void;
}

export interface Editor {
  text: string;
  /** The names that will be sent as mentions or room links. */
  marks: Mark[];
  trigger?: Trigger;
  /** The input reports its text and its selection here. */
  onText: (text: string) => void;
  onSelection: (selection: Range) => void;
  /** Puts a piece of body in place of a range, or of the selection. */
  insert: (piece: string, range?: Range) => void;
  format: (format: Format) => void;
  step: (direction: 'undo' | 'redo') => void;
  focusAtEnd: () => void;
}

/** Edits a body through a plain input, which shows names where the body has references. */
export function useEditor({ body, read, write }: BodySource, input: RefObject<TextInput | null>): Editor {
  const label = useReferenceLabel();
  const shown = useMemo(() => showBody(body, label), [body, label]);
  const marks = useMemo(() => liveMarks(shown), [shown]);
  const [history] = useState(() => new UndoHistory());
  const [selection, setSelection] = useState(() => caretAt(shown.text.length));
  const [placed, setPlaced] = useState<Range>();
  const latestSelection = useRef(selection);
  /** Just after the space that followed a pick, which punctuation takes the place of. */
  const afterPick = useRef<number>(undefined);
  useLayoutEffect(() => placed && select(input.current, placed), [input, placed]);

  const snapshot = (): Snapshot => ({ body: read(), selection: latestSelection.current });
  const current = (): Writing => ({ shown: showBody(read(), label), selection: latestSelection.current });

  function onSelection(next: Range): void {
    latestSelection.current = next;
    setSelection(next);
  }

  function place(next: Range): void {
    onSelection(next);
    setPlaced({ ...next });
  }

  /** `typed` is what the input already shows. Moving its caret for no reason would break off an IME. */
  function commit(next: Writing, typed?: { text: string; isLetter: boolean }): void {
    const nextBody = bodyOf(next.shown);
    history.record(snapshot(), nextBody, typed?.isLetter ?? false);
    afterPick.current = undefined;
    write(nextBody);
    const { text } = showBody(nextBody, label);
    const growth = text.length - next.shown.text.length;
    if (text === typed?.text) onSelection(next.selection);
    else place({ start: next.selection.start + growth, end: next.selection.end + growth });
  }

  function insert(piece: string, range = latestSelection.current): void {
    commit(replaced(current().shown, { start: range.start, end: range.end, insert: piece }));
    if (piece.endsWith(' ')) afterPick.current = latestSelection.current.end;
  }

  async function convertShortcode({ start, end, query }: Trigger): Promise<void> {
    const found = (await loadEmoji()).find(({ shortcodes }) => shortcodes.includes(query.toLowerCase()));
    const now = current();
    if (!found || !now.shown.text.startsWith(`:${query}:`, start)) return;
    // Typing may have gone on while the emoji loaded.
    const next = replaced(now.shown, { start, end: end + 1, insert: found.emoji });
    const growth = next.shown.text.length - now.shown.text.length;
    commit({ ...next, selection: caretAt(now.selection.end + (now.selection.end > end ? growth : 0)) });
  }

  function onText(text: string): void {
    const before = current();
    const splice = spliceBetween(before.shown.text, text, before.selection);
    const key = splice.start === splice.end ? splice.insert : '';
    if (key === '\n') Object.assign(splice, lineBreak(before.shown.text, splice.start));
    if (/^[.,;!?)'’ ]$/.test(key) && splice.start === afterPick.current) splice.start--;
    commit(replaced(before.shown, splice), { text, isLetter: /^\S$/u.test(key) });
    const closed = key === ':' ? triggerAt(before.shown, caretAt(splice.start)) : undefined;
    // If the emoji cannot be loaded, the shortcode stays as typed.
    if (closed?.sign === ':') convertShortcode(closed).catch(() => {});
  }

  return {
    text: shown.text,
    marks,
    trigger: useMemo(() => triggerAt(shown, selection), [shown, selection]),
    onText,
    onSelection,
    insert,
    format: (format) => commit(formatters[format](current())),
    step(direction) {
      const target = history.step(direction, snapshot());
      if (!target) return;
      afterPick.current = undefined;
      write(target.body);
      place(target.selection);
    },
    focusAtEnd() {
      input.current?.focus();
      place(caretAt(current().shown.text.length));
    },
  };
}
