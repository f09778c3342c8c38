import type { Person, Plan, Role, SubscriptionStatus, ThemeChoice } from '@bpc/protocol';

export interface OrganisationRow {
  id: string;
  name: string;
  plan: Plan;
  country: string;
  timeZone: string;
  subscriptionStatus: SubscriptionStatus;
  pastDueSince: string | null;
  createdAt: string;
}

export interface UserRow {
  id: string;
  orgId: string;
  /** Lower case. */
  email: string;
  displayName: string;
  role: Role;
  account: Person['account'];
  businessNumber: string | null;
  timeZone: string | null;
  theme: ThemeChoice;
  passwordHash: string | null;
  createdAt: string;
}

declare module '../../platform/database/schema' {
  interface Tables {
    organisations: OrganisationRow;
    users: UserRow;
  }
}
