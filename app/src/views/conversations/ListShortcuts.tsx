import type { ReactElement } from 'react';
import { AwayLink } from '@/views/away/AwayLink';
import { ScheduledLink } from './ScheduledLink';

/** The rows above all my conversations. Each shows only while it leads to something. */
export function ListShortcuts(): ReactElement {
  return (
    <>
      <AwayLink />
      <ScheduledLink />
    </>
  );
}
