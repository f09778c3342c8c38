import type { ComponentProps, ReactElement } from 'react';
import { ScreenFrame } from './ScreenFrame';

/** The screen layout of every tab's stack. A navigator calls it as a plain function, so it can hold no hooks itself. */
export function framed({ route, children }: ComponentProps<typeof ScreenFrame>): ReactElement {
  return <ScreenFrame route={route}>{children}</ScreenFrame>;
}
