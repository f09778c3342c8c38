import type { Contact } from '@bpc/protocol';

/** Names that differ only in case or spacing are the same. */
export const folded = (name: string): string => name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();

export const companySubject = (orgId: string, company: string): string => `${orgId}:${folded(company)}`;

/** What a room could be linked to, for it to be about this contact. */
export function subjectsOf({ id, orgId, company }: Contact): string[] {
  return company ? [id, companySubject(orgId, company)] : [id];
}
