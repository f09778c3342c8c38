import type { KeyboardEvent } from 'react';

export function menuKeyProps(onKey: (key: string) => boolean): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const { key, ctrlKey, metaKey, altKey, currentTarget, target } = event;
      if (ctrlKey || metaKey || altKey) return;
      const items = [...currentTarget.querySelectorAll<HTMLElement>('[role="menuitem"]')];
      const at = items.indexOf(target as HTMLElement);
      const next = { ArrowDown: (at + 1) % items.length, ArrowUp: at - 1, Home: 0, End: -1 }[key];
      if (next !== undefined) items.at(next)?.focus();
      if (next !== undefined || onKey(key)) event.preventDefault();
    },
  };
}
