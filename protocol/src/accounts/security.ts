import * as z from 'zod';
import { idField, idParams, listOf, textField, timestampField } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import { deviceSchema, invitationSchema } from './models';
import { passwordField } from './routes';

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
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

const securitySchema = z.object({
  hasPassword: z.boolean(),
  ssoOnly: z.boolean(),
  resets: z.array(passwordResetSchema),
});
export type AccountSecurity = z.infer<typeof securitySchema>;

const resetLinkSchema = invitationSchema.pick({ expiresAt: true, localOnly: true }).extend({ resetUrl: z.string() });
export type ResetLink = z.infer<typeof resetLinkSchema>;

export const securityRoutes = {
  getSecurity: {
    method: 'GET',
    path: '/me/security',
    summary: 'Whether I have a password, and its recent resets by links that others made, newest first',
    response: securitySchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    inPerson: true,
    summary: 'Change my password, and end my other sessions',
    body: passwordChangeSchema,
  },
  createResetLink: {
    method: 'POST',
    path: '/users/:id/reset-link',
    summary: 'Make a link with which a colleague chooses a new password',
    access: 'admin',
    params: idParams,
    response: resetLinkSchema,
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
