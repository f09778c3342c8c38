import { largeText, textScale, useTheme } from '@/theme';
import { useLayout } from '../shell/useLayout';

/** The letters that fit beside all of the buttons in a narrow pill, and on two lines beside three of them. */
const [shortText, longText] = [12, 44];

interface PillLayout {
  /** Otherwise the emoji button is among the tools. */
  emojiInPill: boolean;
  /** One button stands for both ways to attach. */
  folded: boolean;
  /** The buttons go under the text. */
  fullWidth: boolean;
}

/** How the composer's buttons give way to its text where the pane is narrow. */
export function usePillLayout(text: string, inThread: boolean): PillLayout {
  const { size } = useTheme();
  const narrow = useLayout().screenWidth < size.dialog + size.touch || inThread;
  const length = text.length * textScale;
  return {
    emojiInPill: !narrow,
    folded: narrow && (largeText || length > shortText),
    fullWidth: narrow && (length > longText || text.includes('\n')),
  };
}
