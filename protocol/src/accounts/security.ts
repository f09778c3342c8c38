import * as z from 'zod';
import { idField, idParams, listOf, textField, timestampField } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import { deviceSchema, invitationSchema } from './models';
import {
  authenticatorSetUpSchema,
  factorTicketField,
  passwordAgainSchema,
  passwordField,
  secondFactorCodeField,
} from './routes';

export const passwordChangeSchema = z.object({
  currentPassword: textField.min(1, 'Enter your current password.').max(limits.passwordMaxLength),
  newPassword: passwordField,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** A password that was set with a link which someone else made, and so could have used. */
const passwordResetSchema = z.object({
  /** Null for the operator's command line. */
  madeById: idField.nullable(),
  madeAt: timestampField,
  usedAt: timestampField,
  clearedFactor: z.boolean(),
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

const securitySchema = z.object({
  hasPassword: z.boolean(),
  ssoOnly: z.boolean(),
  secondFactorRequired: z.boolean(),
  secondFactor: z
    .object({
      recoveryCodesLeft: z.int(),
      /** The server was restored under another key, so only recovery codes work. */
      keyLost: z.boolean(),
    })
    .nullable(),
  resets: z.array(passwordResetSchema),
});
export type AccountSecurity = z.infer<typeof securitySchema>;

const resetLinkSchema = invitationSchema.pick({ expiresAt: true, localOnly: true }).extend({ resetUrl: z.string() });
export type ResetLink = z.infer<typeof resetLinkSchema>;

const twoStepPolicySchema = z.object({
  required: z.boolean(),
  /** False while I sign in by password, and have no authenticator app myself. */
  mayRequire: z.boolean(),
  /** The active people who have a password, and neither an authenticator app nor a passkey. */
  lackingIds: z.array(idField),
});
export type TwoStepPolicy = z.infer<typeof twoStepPolicySchema>;

export const securityRoutes = {
  getSecurity: {
    method: 'GET',
    path: '/me/security',
    summary: 'Whether I have a password and a second factor, and recent resets by links that others made, newest first',
    response: securitySchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    inPerson: true,
    summary: 'Change my password, and end my other sessions',
    body: passwordChangeSchema,
  },
  startSecondFactor: {
    method: 'POST',
    path: '/me/second-factor/tickets',
    inPerson: true,
    summary: 'Get a new key for an authenticator app',
    body: passwordAgainSchema.required(),
    response: authenticatorSetUpSchema,
  },
  finishSecondFactor: {
    method: 'POST',
    path: '/me/second-factor',
    inPerson: true,
    summary: 'Turn my second factor on with a code from the new key, and get recovery codes this once',
    body: z.object({ ticket: factorTicketField, code: secondFactorCodeField.min(1, 'Enter the code.') }),
    response: z.object({ recoveryCodes: z.array(z.string()) }),
  },
  removeSecondFactor: {
    method: 'DELETE',
    path: '/me/second-factor',
    inPerson: true,
    summary: 'Turn my second factor off',
    body: passwordAgainSchema.required(),
  },
  getTwoStepPolicy: {
    method: 'GET',
    path: '/organisation/two-step',
    summary: 'Whether a second factor is required, and who has none',
    access: 'admin',
    response: twoStepPolicySchema,
  },
  requireTwoStep: {
    method: 'PUT',
    path: '/organisation/two-step',
    summary: 'Require a second factor, or leave it to each person',
    access: 'admin',
    body: z.object({ required: z.boolean() }),
    response: twoStepPolicySchema,
  },
  createResetLink: {
    method: 'POST',
    path: '/users/:id/reset-link',
    summary: 'Make a link with which a colleague chooses a new password. It needs their second factor, or clears it',
    access: 'admin',
    params: idParams,
    body: z.object({ clearFactor: z.boolean().default(false) }).prefault({}),
    response: resetLinkSchema,
  },
  resetSsoAccount: {
    method: 'DELETE',
    path: '/users/:id/sso-account',
    summary: "Forget which account at the identity provider is a colleague's",
    access: 'admin',
    params: idParams,
  },
  listPersonDevices: {
    method: 'GET',
    path: '/users/:id/devices',
    summary: "A colleague's signed-in devices",
    access: 'admin',
    params: idParams,
    response: listOf(deviceSchema),
  },
} as const satisfies Record<string, Route>;
