import { setBackgroundColorAsync } from 'expo-system-ui';
import type { Theme } from '@/theme';

/** Colours what the system draws behind the app. */
export function applySystemLook({ colors }: Theme): void {
  void setBackgroundColorAsync(colors.page);
}
