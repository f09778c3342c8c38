import type { StackNavigationOptions } from '@react-navigation/stack';
import { useLayout } from '@/hooks/shell/useLayout';
import { useReducedMotion } from '@/hooks/shell/useReducedMotion';

/** Screens draw their own headers, and slide only where one replaces the whole of another. */
export function useStackOptions(): StackNavigationOptions {
  const { wide } = useLayout();
  const reducedMotion = useReducedMotion();
  return {
    headerShown: false,
    // Left alone, a card in a browser grows with its content and nothing inside it scrolls.
    cardStyle: { flex: 1 },
    ...((wide || reducedMotion) && { animation: 'none' }),
  };
}
