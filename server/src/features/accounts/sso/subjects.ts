// Which account at the provider is whose. An email can pass to someone else there; a subject never does.
import type { Handle, Transaction } from '../../../platform/database/database';

interface SubjectRow {
  userId: string;
  issuer: string;
  /** Some providers, Microsoft Entra among them, give a person another subject for each client. */
  clientId: string;
  subject: string;
}

declare module '../../../platform/database/schema' {
  interface Tables {
    ssoSubjects: SubjectRow;
  }
}

/** Remembers the first subject that a person comes with. False for any other. */
export async function claimSubject({ sql }: Handle, row: SubjectRow): Promise<boolean> {
  const { subject } = await sql
    .insertInto('ssoSubjects')
    .values(row)
    // Changes nothing, but unlike "do nothing" it gives the stored row back.
    .onConflict((conflict) => conflict.columns(['userId', 'issuer', 'clientId']).doUpdateSet({ issuer: row.issuer }))
    .returning('subject')
    .executeTakeFirstOrThrow();
  return subject === row.subject;
}

/** False when the person had none. */
export async function deleteSubjectsOf({ sql }: Transaction, userId: string): Promise<boolean> {
  const { numDeletedRows } = await sql.deleteFrom('ssoSubjects').where('userId', '=', userId).executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
