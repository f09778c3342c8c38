import * as z from 'zod';
import { idField, listOf, timestampField } from '../fields';
import type { Route } from '../route';

/** All that the audit log records. Each has its sentence in the app's `i18n/en/audit.ts`. */
export const auditActionSchema = z.enum([
  'organisation.created',
  'organisation.renamed',
  'organisation.plan',
  'organisation.country',
  'organisation.timeZone',
  'organisation.hours',
  'organisation.exported',
  'subscription.changed',
  'subscription.lapsed',
  'integration.allowed',
  'integration.forbidden',
  'crm.connected',
  'crm.changed',
  'crm.disconnected',
  'sso.saved',
  'sso.required',
  'sso.optional',
  'sso.removed',
  'twoStep.required',
  'twoStep.optional',
  'appLock.required',
  'appLock.optional',
  'webPush.on',
  'webPush.off',
  'backup.restored',
  'key.rotated',

  'mainNumber.changed',
  'mainNumber.assigned',
  'mainNumber.unassigned',

  'spam.added',
  'spam.removed',

  'user.promoted',
  'user.demoted',
  'user.number',
  'user.deactivated',
  'user.reactivated',
  'user.deleted',
  'user.invited',
  'user.reset',
  'user.resetUsed',
  'user.mailFailed',
  'user.factorCleared',
  'user.ssoReset',
  'device.signedOut',

  'token.issued',
  'apiToken.created',
  'apiToken.revoked',
  'webhook.added',
  'webhook.changed',
  'webhook.removed',
  'webhook.dropped',
  'app.added',
  'app.changed',
  'app.removed',
]);
export type AuditAction = z.infer<typeof auditActionSchema>;

/** Never a secret. People go by id, so that a deleted person's name leaves the log too. */
const auditDetailsSchema = z
  .object({
    /** The thing that was acted on, where that is not a person. */
    name: z.string(),
    from: z.string().nullable(),
    to: z.string().nullable(),
  })
  .partial();
export type AuditDetails = z.infer<typeof auditDetailsSchema>;

export const auditEntrySchema = z.object({
  id: idField,
  /** Null for the operator's command line, and for what the server does by itself. */
  actorId: idField.nullable(),
  action: auditActionSchema,
  subjectId: z.string(),
  details: auditDetailsSchema,
  createdAt: timestampField,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditRoutes = {
  listAudit: {
    method: 'GET',
    path: '/audit',
    summary: 'What administrators and the operator have done, newest first, from before an entry',
    access: 'admin',
    query: z.object({ before: idField.optional() }),
    response: listOf(auditEntrySchema),
  },
} as const satisfies Record<string, Route>;
