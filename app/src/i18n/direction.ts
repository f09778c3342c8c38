// The app's own words run left to right. What people write runs either way, and must not reorder what is around it.

const rightToLeftLetter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;
const directionControl = /[\u200F\u202A-\u202E\u2066-\u2069]/;
const overrides = /[\u202A-\u202E]/g;
const islands = /\u2068[^\u2068\u2069]*\u2069/g;
const [opensIsland, closesIsland] = ['\u2068', '\u2069'];

/** Whether any of the text could run right to left. */
export const mixesDirections = (text: string): boolean => rightToLeftLetter.test(text) || directionControl.test(text);

/** By its first letter outside an island, as Unicode decides a paragraph's direction. */
export const runsRightToLeft = (text: string): boolean =>
  rightToLeftLetter.test(/\p{L}/u.exec(text.replace(islands, ''))?.[0] ?? '');

/** Fences text off with Unicode's invisible isolates, so that it takes its own direction and lends it to nothing. */
export const island = (text: string): string => opensIsland + text.replace(overrides, '') + closesIsland;

/** For a name among the app's own words. Text that runs only left to right is returned as it is. */
export const setApart = (text: string): string => (mixesDirections(text) ? island(text) : text);

type Part = string | false | null | undefined;

function join(parts: readonly Part[], separator: string): string {
  const present = parts.filter((part): part is string => Boolean(part));
  return (present.length > 1 ? present.map(setApart) : present).join(separator);
}

/** "Owner · Harbour Bakery", without the parts that are missing. */
export const joinFacts = (facts: readonly Part[]): string => join(facts, ' · ');

/** "Ana, Ben", in that order whatever their scripts. */
export const joinNames = (names: readonly Part[]): string => join(names, ', ');
