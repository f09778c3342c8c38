import * as z from 'zod';
import { integrationKinds, providerSchema } from '../accounts/organisation';
import { idField, timestampField } from '../fields';

const crmStatusSchema = z.object({
  /** False for one that can only be asked about a number. */
  syncs: z.boolean(),
  syncing: z.boolean(),
  lastSyncAt: timestampField.nullable(),
  contactCount: z.int(),
  /** Why the latest sync or lookup failed. */
  error: z.string().nullable(),
  /** What was typed to connect it, less whatever can hold a secret. Empty for members. */
  settings: z.record(z.string(), z.string()),
});
export type CrmStatus = z.infer<typeof crmStatusSchema>;

export const integrationSchema = z.object({
  id: idField,
  orgId: idField,
  kind: z.enum(integrationKinds),
  provider: providerSchema,
  name: z.string(),
  /** False while the plan or the allow-list keeps it from working. */
  connected: z.boolean(),
  crm: crmStatusSchema.optional(),
});
export type Integration = z.infer<typeof integrationSchema>;
