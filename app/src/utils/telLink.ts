/** The number in a `tel:` link (RFC 3966) as one would type it, with its extension and no other parameters. */
export function numberOfTelLink(link: string): string {
  // Unlike `decodeURIComponent`, this takes a stray percent sign. A plus is no space here.
  const decoded = new URLSearchParams(`link=${link.replaceAll('+', '%2B')}`).get('link') ?? '';
  const [number = ''] = decoded.replace(/^tel:\/*/i, '').split(/[;,?/]/);
  const context = number.includes('+') ? '' : (/;phone-context=(\+[\d.-]+)/i.exec(decoded)?.[1] ?? '');
  const extension = /(?:;ext=|,)(\d+)/i.exec(decoded)?.[1];
  return (context + number).trim() + (extension ? ` x${extension}` : '');
}
