import * as z from 'zod';
import { emailField, idParams, lineField, listOf, nameField, positionParam, textField, timeZoneField } from '../fields';
import { usualHoursSchema } from '../hours/models';
import { limits } from '../limits';
import { presenceSchema } from '../presence/presence';
import type { Route } from '../route';
import { countryField } from './countries';
import {
  callerNumberSchema,
  deviceSchema,
  invitationSchema,
  meSchema,
  peopleListSchema,
  platformSchema,
  preferencesSchema,
  roleSchema,
  themeChoiceSchema,
  tokensSchema,
} from './models';
import { planSchema } from './plans';

/** The only addresses that a sign-in code is sent to: the phone app's, and this path on the server. */
export const appScheme = 'businessphonechat';
export const phoneRedirectUri = `${appScheme}://signed-in`;
export const webRedirectPath = '/app/signed-in';

export const passwordField = textField
  .min(limits.passwordMinLength, `Use at least ${limits.passwordMinLength} characters.`)
  .max(limits.passwordMaxLength, `Use at most ${limits.passwordMaxLength} characters.`);

/** For a request that changes the ways into an account. Just after signing in, it can be left out. */
export const passwordAgainSchema = z.object({ password: textField.max(limits.passwordMaxLength).optional() });

/** From an authenticator app, or a recovery code. Spaces and dashes do not count. */
export const secondFactorCodeField = textField.max(limits.secondFactorCodeLength);

export const factorTicketField = textField.max(1024);

/** `uri` holds the key for a QR code. */
export const authenticatorSetUpSchema = z.object({ key: z.string(), uri: z.string(), ticket: z.string() });
export type AuthenticatorSetUp = z.infer<typeof authenticatorSetUpSchema>;

/** For someone who must set a second factor up to get in. Nothing in it works until a code from its key is given. */
const factorOfferSchema = authenticatorSetUpSchema.extend({ recoveryCodes: z.array(z.string()) });
export type FactorOffer = z.infer<typeof factorOfferSchema>;

const secretField = textField.min(1).max(512);

export const newDeviceSchema = z.object({
  platform: platformSchema.default('api'),
  name: lineField(limits.nameLength).default(''),
  timeZone: timeZoneField.optional(),
});
export type NewDevice = z.infer<typeof newDeviceSchema>;

export const newOrganisationSchema = z.object({
  name: nameField,
  plan: planSchema,
  country: countryField,
  timeZone: timeZoneField.default('UTC'),
});
export type NewOrganisation = z.infer<typeof newOrganisationSchema>;

export const newPersonSchema = z.object({
  email: emailField,
  displayName: nameField,
  role: roleSchema.default('member'),
});
export type NewPerson = z.infer<typeof newPersonSchema>;

export const profileSchema = z.object({
  displayName: nameField,
  title: lineField(limits.nameLength)
    .nullable()
    .transform((title) => title || null),
  timeZone: timeZoneField,
});

export const accountRoutes = {
  startSignIn: {
    method: 'POST',
    path: '/auth/start',
    summary: 'Get the address of the sign-in page for a work email',
    access: 'public',
    body: z.object({
      email: emailField,
      redirectUri: textField.max(300).optional(),
      /** PKCE, by S256. */
      codeChallenge: z
        .string()
        .regex(/^[\w-]{43}$/)
        .optional(),
      state: textField.max(200).optional(),
    }),
    response: z.object({ url: z.string() }),
  },
  issueTokens: {
    method: 'POST',
    path: '/auth/token',
    summary: 'Trade a sign-in code, a refresh token or the refresh cookie for new tokens',
    access: 'public',
    body: z
      .object({
        code: secretField.optional(),
        codeVerifier: secretField.optional(),
        device: newDeviceSchema.prefault({}),
        refreshToken: secretField.optional(),
      })
      .prefault({}),
    response: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End the session that a refresh token or the refresh cookie belongs to',
    access: 'public',
    body: z.object({ refreshToken: secretField.optional() }).prefault({}),
  },
  describeLink: {
    method: 'POST',
    path: '/auth/link',
    summary: 'Say what a set-up, invitation or reset link is for',
    access: 'public',
    body: z.object({ token: secretField }),
    response: z.discriminatedUnion('purpose', [
      z.object({ purpose: z.literal('setup') }),
      z.object({
        purpose: z.enum(['invite', 'reset']),
        email: z.string(),
        displayName: z.string(),
        organisationName: z.string(),
        /** The link sets no password: its holder goes through single sign-on. */
        ssoOnly: z.boolean(),
        /** The link works only with a `code` from the person's second factor. */
        needsCode: z.boolean(),
        /** The link works only with this offer's `ticket`, and a `code` from its key. */
        offer: factorOfferSchema.nullable(),
      }),
    ]),
  },
  setUp: {
    method: 'POST',
    path: '/auth/setup',
    summary: 'Create the first organisation and its administrator, and sign in',
    access: 'public',
    body: z.object({
      token: secretField,
      organisation: newOrganisationSchema,
      usualHours: usualHoursSchema.optional(),
      displayName: nameField,
      email: emailField,
      password: passwordField,
      device: newDeviceSchema.prefault({}),
    }),
    response: tokensSchema,
  },
  acceptLink: {
    method: 'POST',
    path: '/auth/accept',
    summary: 'Choose a password with an invitation or reset link, and sign in',
    access: 'public',
    body: z.object({
      token: secretField,
      password: passwordField,
      displayName: nameField.optional(),
      code: secondFactorCodeField.optional(),
      ticket: factorTicketField.optional(),
      device: newDeviceSchema.prefault({}),
    }),
    response: tokensSchema,
  },
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'My profile and presence, organisation and features',
    withoutPlan: true,
    response: meSchema.extend({ user: meSchema.shape.user.extend({ presence: presenceSchema.shape.presence }) }),
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change my profile or settings',
    body: profileSchema
      .extend({ theme: themeChoiceSchema, callerNumber: callerNumberSchema, preferences: preferencesSchema.partial() })
      .partial(),
    response: meSchema,
  },
  listPeople: {
    method: 'GET',
    path: '/users',
    summary: 'Everyone in my organisation, or those changed since the rev of an earlier answer',
    query: z.object({ after: positionParam.optional() }),
    response: peopleListSchema,
  },
  invitePerson: {
    method: 'POST',
    path: '/users',
    summary: 'Invite a colleague, or renew the link of one who has not joined yet',
    access: 'admin',
    body: newPersonSchema,
    response: invitationSchema,
  },
  listDevices: { method: 'GET', path: '/devices', summary: 'My signed-in devices', response: listOf(deviceSchema) },
  removeDevice: {
    method: 'DELETE',
    path: '/devices/:id',
    inPerson: true,
    summary: "Sign out one of my devices, or as an administrator a colleague's",
    params: idParams,
  },
} as const satisfies Record<string, Route>;
