/** Keeps a phone number, or a time and its "PM", on one line. */
export const unbroken = (text: string): string => text.replace(/\s/g, '\u00A0');
