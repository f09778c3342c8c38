import type { Theme } from '@/theme';

/** Colours what the browser draws around the app: the page behind it, scroll bars and the toolbar. */
export function applySystemLook({ colors, scheme }: Theme): void {
  Object.assign(document.documentElement.style, { backgroundColor: colors.page, colorScheme: scheme });
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}
