import { useWindowDimensions } from 'react-native';
import { breakpoints } from '@/theme';

interface Layout {
  /** The rail and the list fit beside the open screen. */
  wide: boolean;
  /** A further pane, such as a thread, fits too. */
  roomy: boolean;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  return { wide: width >= breakpoints.wide, roomy: width >= breakpoints.roomy };
}
