import type { ReactElement } from 'react';
import { useSecurity } from '@/hooks/security/useSecurity';
import { ResetBanner } from './ResetBanner';

/** Two, since someone who was locked out by one reset gets back in by another. Security lists them all. */
const mostShown = 2;

/** The latest resets of my password by links that others made. */
export function ResetBanners(): ReactElement {
  const resets = useSecurity()?.resets.slice(0, mostShown);
  return (
    <>
      {resets?.map((reset) => (
        <ResetBanner key={reset.usedAt} reset={reset} />
      ))}
    </>
  );
}
