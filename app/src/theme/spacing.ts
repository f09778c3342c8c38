import { Platform } from 'react-native';
import { textScale } from './textScale';

/** An 8-px grid, with half and quarter steps for the inside of small parts. */
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };

export const radius = { xs: 4, bubbleTail: 6, sm: 8, md: 12, bubble: 20, lg: 24, round: 999 };

export const line = { thin: 1, thick: 2 };

/** Panes and small icons grow by half as much as their text. */
const forText = (width: number): number => Math.round((width * (1 + Math.max(1, textScale))) / 2);
/** An icon in a touch target grows only while it fits. */
const inTarget = (side: number): number => Math.min(forText(side), side + space.sm);

export const size = {
  touch: 44,
  control: 48,
  header: 56,
  /** The least that a header leaves for its title and its margins. */
  headerTitle: forText(124),
  pill: 40,
  compact: 32,
  badge: 20,
  rail: 88,
  sideList: forText(320),
  sidePane: forText(360),
  column: forText(700),
  form: forText(400),
  dialog: forText(440),
  menu: forText(256),
  callDialog: 800,
  callKey: 64,
  callControl: 56,
  qrCode: 192,
  fileCard: 304,
  thumbnail: { small: 96, large: 144 },
  /** A phone's own controls need more height than a browser's. */
  player: { video: 170, sound: Platform.OS === 'web' ? 54 : 144 },
  composerInput: forText(168),
  collapsedMessage: forText(288),
  usualMessage: 64,
  icon: { xs: forText(12), sm: forText(16), md: inTarget(20), lg: inTarget(24), xl: 32 },
  presenceDot: { sm: 10, md: 12, lg: 14, xl: 20 },
  avatar: { sm: 24, md: 32, lg: 40, xl: 64 },
};

export const breakpoints = { wide: forText(768), roomy: forText(1180) };

export const opacity = { hovered: 0.88, pressed: 0.72, disabled: 0.45 };
