import type { ReactElement } from 'react';
import { LoadingState } from '@/components/common/LoadingState';
import { usePlanGate } from '@/hooks/session/usePlanGate';
import { NoPlanScreen } from '@/screens/account/NoPlanScreen';
import { HomeTabs } from './HomeTabs';
import { mainRegion } from './mainRegion';

/** The tabs, or the notice that takes their place. Every way of signing in, and every address, leads here. */
export function PlanGate(): ReactElement {
  const gate = usePlanGate();
  if (gate === 'open') return <HomeTabs />;
  return mainRegion({ children: gate === 'shut' ? <NoPlanScreen /> : <LoadingState /> });
}
