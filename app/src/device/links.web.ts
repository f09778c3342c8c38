import type { KeyboardEvent, MouseEvent } from 'react';

/** A real anchor, so that the browser shows where it leads and offers its own menu. */
export function outsideLink(url: string, instead?: () => void): object {
  const anchor = { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
  if (!instead) return anchor;
  function onPress(event: MouseEvent): void {
    event.preventDefault();
    instead?.();
  }
  return { ...anchor, onPress, onAuxClick: (event: MouseEvent) => event.button === 1 && onPress(event) };
}

export function insideLink(open: () => void): object {
  return {
    role: 'link',
    onPress: open,
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== 'Enter') return;
      event.preventDefault();
      open();
    },
  };
}
