// Stands in for markdown-it's table of character names (see metro.config.js), which a browser already has.

/** Reads a name such as `&amp;` in a link's address. What a textarea holds is never markup. */
export function decodeHTML(name: string): string {
  const field = document.createElement('textarea');
  field.innerHTML = name;
  return field.value;
}
