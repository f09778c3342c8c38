import * as z from 'zod';
import { idField, listOf, timestampField } from '../fields';
import { type Organisation, organisationSchema } from './organisation';
import { featureSchema } from './plans';

export const roleSchema = z.enum(['member', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const themeChoiceSchema = z.enum(['system', 'light', 'dark']);
export type ThemeChoice = z.infer<typeof themeChoiceSchema>;

/** What colleagues see of each other. */
export const personSchema = z.object({
  id: idField,
  orgId: idField,
  displayName: z.string(),
  title: z.string().nullable(),
  photoId: idField.nullable(),
  /** Empty once the person is deleted. */
  email: z.string(),
  role: roleSchema,
  businessNumber: z.string().nullable(),
  /** Null until the first sign-in. */
  timeZone: z.string().nullable(),
  /** `invited` until the first sign-in. */
  account: z.enum(['invited', 'active', 'deactivated', 'deleted']),
  /** There, and true, for someone whose invitation could not be mailed. */
  invitationFailed: z.boolean().optional(),
});
export type Person = z.infer<typeof personSchema>;

/** Someone who is gone still has a name on old messages, but cannot sign in, be reached or be picked. */
export function isGone({ account }: Pick<Person, 'account'>): boolean {
  return account === 'deactivated' || account === 'deleted';
}

export const peopleListSchema = listOf(personSchema).extend({ rev: z.int() });
export type PeopleList = z.infer<typeof peopleListSchema>;

export const preferencesSchema = z.object({
  /** Off, nobody sees what I have read, and I do not see who has read mine. */
  shareSeen: z.boolean(),
  /** `direct` is direct chats, mentions and followed threads. A conversation's own setting can only narrow this. */
  alertFor: z.enum(['all', 'direct', 'nothing']),
  alertThreads: z.boolean(),
  alertRoomMentions: z.boolean(),
  /** My other devices stay quiet while I am using one. */
  quietElsewhere: z.boolean(),
  sound: z.boolean(),
  /** Notifications outside the app show the message's words. */
  showPreviews: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const defaultPreferences: Preferences = {
  shareSeen: true,
  alertFor: 'all',
  alertThreads: true,
  alertRoomMentions: true,
  quietElsewhere: true,
  sound: true,
  showPreviews: false,
};

export const callerNumberSchema = z.enum(['own', 'main']);

/** The signed-in person, with the settings that only they see. */
export const userSchema = personSchema.extend({
  theme: themeChoiceSchema,
  preferences: preferencesSchema,
  callerNumber: callerNumberSchema,
});
export type User = z.infer<typeof userSchema>;

/** The number that a person has chosen to call from, or the other one when that does not exist. */
export function callerNumberOf(
  { callerNumber, businessNumber }: Pick<User, 'callerNumber' | 'businessNumber'>,
  { mainNumber }: Pick<Organisation, 'mainNumber'>,
): string | null {
  return callerNumber === 'main' ? (mainNumber ?? businessNumber) : (businessNumber ?? mainNumber);
}

export const meSchema = z.object({
  user: userSchema,
  organisation: organisationSchema,
  features: z.array(featureSchema),
});
export type Me = z.infer<typeof meSchema>;

export const platformSchema = z.enum(['ios', 'android', 'web', 'api']);
export type DevicePlatform = z.infer<typeof platformSchema>;

export const deviceSchema = z.object({
  id: idField,
  userId: idField,
  platform: platformSchema,
  name: z.string(),
  lastSeenAt: timestampField,
  current: z.boolean(),
});
export type Device = z.infer<typeof deviceSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  /** A browser gets this only as a cookie. */
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokensSchema>;

/** The claims of an access token: user, organisation, device, and its life in epoch seconds. */
export interface AccessClaims {
  sub: string;
  org: string;
  dev: string;
  iat: number;
  exp: number;
}

export const invitationSchema = z.object({
  id: idField,
  inviteUrl: z.string(),
  expiresAt: timestampField,
  /** True when the server's public address is a loopback one, so the link works on that machine alone. */
  localOnly: z.boolean(),
  /** True when the link is also on its way by mail. */
  mailed: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;
