import { useWindowDimensions } from 'react-native';
import { breakpoints, useTheme } from '@/theme';

interface Layout {
  /** The rail and the list fit beside the open screen. */
  wide: boolean;
  /** A further pane, such as a thread, fits too. */
  roomy: boolean;
  /** What the rail and the list leave for the open screen. */
  screenWidth: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const { size } = useTheme();
  const wide = width >= breakpoints.wide;
  return { wide, roomy: width >= breakpoints.roomy, screenWidth: wide ? width - size.rail - size.sideList : width };
}
