export interface Emoji {
  /** The characters to insert. */
  emoji: string;
  label: string;
  /** Without colons. The first is the one to show. */
  shortcodes: string[];
  tags: string[];
  /** Unicode's group number. */
  group: number;
  /** The same emoji in each of the five skin tones, where it has them. */
  tones: string[];
}

/** Later ones are empty boxes on many phones still in use. */
const newestVersion = 15;
const componentGroup = 2;

let catalogue: Promise<Emoji[]> | undefined;

async function readCatalogue(): Promise<Emoji[]> {
  const { all, shortcodes } = await import('./emojiData');
  return all
    .filter(({ group, version }) => group !== undefined && group !== componentGroup && version <= newestVersion)
    .sort((a, b) => (a.order ?? 0) - (b.order ?? 0))
    .map(({ emoji, hexcode, label, tags = [], group = 0, skins = [] }) => ({
      emoji,
      label,
      tags,
      group,
      shortcodes: [shortcodes[hexcode] ?? label.toLowerCase().replace(/\W+/g, '_')].flat(),
      tones: skins.filter(({ tone }) => typeof tone === 'number').map((skin) => skin.emoji),
    }));
}

/** Every emoji, in the usual order. The data is large, so it loads on first use. */
export function loadEmoji(): Promise<Emoji[]> {
  catalogue ??= readCatalogue().catch((error: unknown) => {
    catalogue = undefined;
    throw error;
  });
  return catalogue;
}

const wordsOf = (text: string): string =>
  text
    .toLowerCase()
    .replace(/[\s_:]+/g, ' ')
    .trim();

/** The best matches first: whole names, then names that begin so, then keywords. */
export function matchEmoji(all: Emoji[], query: string): Emoji[] {
  const wanted = wordsOf(query);
  const ranks: Emoji[][] = [[], [], [], [], []];
  for (const entry of all) {
    const names = [...entry.shortcodes, entry.label].map(wordsOf);
    const rank = [
      entry.emoji === wanted || names.includes(wanted),
      names.some((name) => name.startsWith(wanted)),
      names.some((name) => name.includes(` ${wanted}`)),
      entry.tags.some((tag) => tag.startsWith(wanted)),
      names.some((name) => name.includes(wanted)),
    ].indexOf(true);
    ranks[rank]?.push(entry);
  }
  return ranks.flat();
}

export async function searchEmoji(query: string): Promise<Emoji[]> {
  return matchEmoji(await loadEmoji(), query);
}

/** `tone` runs from 1 (light) to 5 (dark), and 0 is yellow. */
export const withSkinTone = ({ emoji, tones }: Emoji, tone: number): string => tones[tone - 1] ?? emoji;

const picture = String.raw`\p{Extended_Pictographic}[\uFE0F\p{Emoji_Modifier}\u{E0020}-\u{E007F}]*`;
const fewEmoji = new RegExp(
  String.raw`^(?:(?:\p{Regional_Indicator}{2}|[#*0-9]\uFE0F?\u20E3|${picture}(?:\u200D${picture})*) *){1,6}$`,
  'u',
);

/** True for a text of up to six emoji and nothing else. */
export const isOnlyEmoji = (text: string): boolean => fewEmoji.test(text.trim());
