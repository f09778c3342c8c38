import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { toneColors, useTheme, type Theme, type Tone } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof Theme['size']['icon'];
  tone?: Tone;
  /** Give one only when no text beside the icon says the same. */
  label?: string;
}

/** An Ionicons glyph, hidden from screen readers unless it has a label. */
export function Icon({ name, size = 'md', tone = 'primary', label }: IconProps): ReactElement {
  const theme = useTheme();
  const access = label ? ({ role: 'img', 'aria-label': label } as const) : { 'aria-hidden': true };
  return <Ionicons name={name} size={theme.size.icon[size]} color={theme.colors[toneColors[tone]]} {...access} />;
}
