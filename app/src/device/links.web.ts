/** A real anchor, so that the browser shows where it leads and offers its own menu. */
export function outsideLink(url: string): object {
  return { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } };
}
