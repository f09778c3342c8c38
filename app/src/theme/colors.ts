/** Fills are the same in both schemes, and carry near-black text: white on the accent is only 2.1:1. */
const fills = {
  accent: '#EFA04E',
  danger: '#E07042',
  good: '#8E9A7C',
  onFill: '#0A0A0A',
  /** Scanners expect dark marks on white, whatever the scheme. */
  paper: '#FFFFFF',
  ink: '#000000',
  clear: 'transparent',
  shadow: 'rgba(0, 0, 0, 0.16)',
  /** Shades the page and the inverse bubble alike. */
  codeTint: 'rgba(128, 128, 128, 0.18)',
  /** Behind a mention that is being written. */
  mentionTint: 'rgba(239, 160, 78, 0.3)',
};

const light = {
  ...fills,
  page: '#FFFFFF',
  bar: '#FAFAFA',
  card: '#F5F5F5',
  raised: '#F0F0F0',
  selected: '#EDEDED',
  border: '#E5E5E5',
  fieldBorder: '#8F8F8F',
  text: '#0A0A0A',
  secondaryText: '#666666',
  faintText: '#6B6B6B',
  accentText: '#9A5410',
  accentTint: '#FDF1E4',
  dangerText: '#B2431A',
  goodText: '#56633F',
  inverse: '#000000',
  onInverse: '#FFFFFF',
  hovered: 'rgba(0, 0, 0, 0.04)',
  pressed: 'rgba(0, 0, 0, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...fills,
  page: '#242424',
  bar: '#242424',
  card: '#2A2A2A',
  raised: '#303030',
  selected: '#383838',
  border: '#333333',
  fieldBorder: '#757575',
  text: '#E5E5E5',
  secondaryText: '#B8B8B8',
  faintText: '#A3A3A3',
  accentText: '#EFA04E',
  accentTint: '#3A3026',
  dangerText: '#F08A60',
  goodText: '#A3AF91',
  inverse: '#FFFFFF',
  onInverse: '#0A0A0A',
  hovered: 'rgba(255, 255, 255, 0.05)',
  pressed: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** The colours that text and icons may take. */
export const toneColors = {
  primary: 'text',
  secondary: 'secondaryText',
  faint: 'faintText',
  accent: 'accentText',
  danger: 'dangerText',
  good: 'goodText',
  onFill: 'onFill',
  onInverse: 'onInverse',
} as const satisfies Record<string, ColorName>;
export type Tone = keyof typeof toneColors;
