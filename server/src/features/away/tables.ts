import type { Absence } from '@bpc/protocol';

declare module '../../platform/database/schema' {
  interface Tables {
    /** The span that a person's summary covers. Its items are worked out when asked for, so they cannot go stale. */
    absences: Absence & { userId: string };
  }
}
