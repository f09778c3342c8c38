import type { Feature } from '@bpc/protocol';
import { useMe } from './useMe';

/** Whether the organisation's plan and country include a feature. What they lack is hidden, never shown as an error. */
export function useFeature(name: Feature): boolean {
  return useMe()?.features.includes(name) ?? false;
}
