/** The origin of a typed address or a pasted link. HTTPS is assumed unless it says otherwise. */
export function serverOrigin(text: string): string | undefined {
  const match = /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?)(?:\/(?!\/)\S*)?$/i.exec(text.trim());
  return match ? `${match[1] ?? 'https'}://${match[2]}`.toLowerCase() : undefined;
}

/** An origin as people write it. Plain HTTP stays visible. */
export function shortAddress(origin: string): string {
  return origin.replace(/^https:\/\//, '');
}
