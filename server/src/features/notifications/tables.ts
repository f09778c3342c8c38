import type { PushTarget } from '@bpc/protocol';

export interface TargetRow {
  deviceId: string;
  userId: string;
  orgId: string;
  service: PushTarget['service'];
  /** The token or endpoint. It is unique, so a phone that changes hands alerts only for its new user. */
  address: string;
  /** The `PushTarget` as JSON. */
  target: string;
}

/** An alert that is showing on a person's phones, until they have read up to `seq`, or a notice's feature withdraws it. */
export interface ShownAlertRow {
  userId: string;
  tag: string;
  /** Empty for a notice. */
  conversationId: string;
  seq: number;
}

declare module '../../platform/database/schema' {
  interface Tables {
    webPushOrganisations: { orgId: string };
    pushTargets: TargetRow;
    shownAlerts: ShownAlertRow;
  }
}
