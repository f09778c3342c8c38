import type {
  AuditAction,
  DevicePlatform,
  Person,
  Plan,
  Role,
  SubscriptionStatus,
  ThemeChoice,
  User,
} from '@bpc/protocol';
import type { Flag } from '../../platform/database/schema';

export interface OrganisationRow {
  id: string;
  name: string;
  plan: Plan;
  country: string;
  timeZone: string;
  subscriptionStatus: SubscriptionStatus;
  pastDueSince: string | null;
  /** JSON of the providers that may not be connected. */
  forbiddenIntegrations: string;
  mainNumber: string | null;
  mainNumberUserId: string | null;
  appLockRequired: number;
  secondFactorRequired: number;
  /** Rises with each change to what colleagues see of each other. */
  peopleRev: number;
  createdAt: string;
}

export interface UserRow {
  id: string;
  orgId: string;
  /** Lower case. A deleted person has their id here, which is unique and is no address. */
  email: string;
  displayName: string;
  title: string | null;
  photoId: string | null;
  role: Role;
  account: Person['account'];
  /** The mail with the latest invitation was given up. */
  invitationFailed: Flag;
  businessNumber: string | null;
  callerNumber: User['callerNumber'];
  timeZone: string | null;
  theme: ThemeChoice;
  /** JSON of the preferences that the person has set. */
  preferences: string;
  /** The organisation's `peopleRev` at this person's last such change. */
  rev: number;
  passwordHash: string | null;
  createdAt: string;
}

/** Every own and main number, which keeps each unique across the server. */
interface BusinessNumberRow {
  number: string;
  orgId: string;
}

/** `revoked` is a deliberate sign-out, after which the app wipes what it holds. */
export type SessionEnd = 'revoked' | 'expired';

/** One session. The row outlives it, so that a device that was away still learns how it ended. */
export interface DeviceRow {
  id: string;
  userId: string;
  platform: DevicePlatform;
  name: string;
  /** The hash of the secret that all of this device's refresh tokens share. */
  refreshHash: string;
  /** The number of the newest refresh token that has been used. For an API token, 1 once it has been used. */
  generation: number;
  /** An API token, whose own hash is `refreshHash`. */
  isToken: Flag;
  endedAs: SessionEnd | null;
  createdAt: string;
  lastSeenAt: string;
}

export interface LinkRow {
  hash: string;
  purpose: 'setup' | 'invite' | 'reset';
  /** Null for a set-up link. */
  userId: string | null;
  expiresAt: string;
}

export interface SignInCodeRow {
  hash: string;
  userId: string;
  challenge: string | null;
  expiresAt: string;
}

export interface AuditRow {
  id: string;
  orgId: string;
  /** Null for the operator's command line. */
  actorId: string | null;
  action: AuditAction;
  subjectId: string;
  /** JSON of `AuditDetails`. */
  details: string;
  createdAt: string;
}

declare module '../../platform/database/schema' {
  interface Tables {
    organisations: OrganisationRow;
    users: UserRow;
    businessNumbers: BusinessNumberRow;
    devices: DeviceRow;
    links: LinkRow;
    signInCodes: SignInCodeRow;
    auditEntries: AuditRow;
  }
}
