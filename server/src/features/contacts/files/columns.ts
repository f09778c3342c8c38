import type { ColumnRole } from '@bpc/protocol';

const phoneWord = '(?:(?:tele)?phone|tel|telefon|telefono|telefoon|mobile?|cell|handy|movil|portable|fax|pager)';
const owner =
  '(?:business|work|office|direct|home|other|main|company(?:main)?|primary|secondary|alternate|alternative|alt|personal|private|contact|customer|client|assistants?|asst|car|radio|ttytdd|whatsapp|day|evening)';
const tail = '(?:numbers?|no|nr|nummer)?\\d*';

/** The headings of Google, Outlook, HubSpot and Salesforce, and those that people make up. */
const headings: [ColumnRole, RegExp][] = [
  ['name', /^((full|display|contact|customer|client)?name|contact(person)?|nom|nombre|nome|naam)$/],
  ['firstName', /^((contact)?(first|given|fore)name|first|vorname|prenom|voornaam)$/],
  ['middleName', /^(middle|additional)name$/],
  ['lastName', /^((contact)?(last|family|sur)name|last|nachname|nomdefamille|apellidos?|achternaam)$/],
  ['company', /^((associated)?company(name)?|organi[sz]ation1?(name)?|(account|business)name|accountnameaccountname)$/],
  ['company', /^(employer|firma|societe|entreprise|empresa|bedrijf)$/],
  ['title', /^((job|organi[sz]ation1?)?title|position|role)$/],
  ['email', /^((work|business|primary|contact)?e?mail\d?(address?e?|value)?|courriel|correo(electronico)?)$/],
  ['extension', new RegExp(`^${owner}?${phoneWord}?${tail}(ext|extn|extension|durchwahl)${tail}$`)],
  ['label', /^(phone|number)\d*(type|label)$/],
  ['phone', new RegExp(`^${owner}?${phoneWord}{1,2}${tail}(value|${owner}|geschaftlich|privat)?$`)],
  ['phone', new RegExp(`^(${owner}?(number|line|dial)\\d*|landline|callback|isdn|ddi|rufnummer)$`)],
];

/** Takes a heading in lower case, with only its letters and digits. */
export const roleOf = (heading: string): ColumnRole | undefined =>
  headings.find(([, pattern]) => pattern.test(heading))?.[0];

/** Beside "Job Title", Outlook's "Title" is Mr or Dr. */
export function withoutHonorifics(columns: { heading: string; field?: ColumnRole }[]): ColumnRole[] {
  const hasJobTitle = columns.filter(({ field }) => field === 'title').length > 1;
  return columns.map(({ heading, field = 'none' }) => (hasJobTitle && /^title$/i.test(heading) ? 'none' : field));
}

const labels: [string, RegExp][] = [
  ['Fax', /fax/i],
  ['Mobile', /mobil|cell|handy|m[oó]vil|portable/i],
  ['Pager', /pager/i],
  ['Assistant', /assistant|asst/i],
  ['Home', /home|privat/i],
  ['Main', /main/i],
  ['Work', /business|work|office|direct/i],
];

export interface PhoneColumn {
  index: number;
  /** What its heading says of it. */
  label: string;
  labelIndex?: number;
  extensionIndex?: number;
}

/** Gives each column of labels or extensions to the column of numbers that it speaks of. */
export function phoneColumns(headingsOfFile: string[], roles: ColumnRole[]): PhoneColumn[] {
  const labelAt = (index: number): string =>
    labels.find(([, mark]) => mark.test(headingsOfFile[index] ?? ''))?.[0] ?? '';
  const markAt = (index: number): string => labelAt(index) + (headingsOfFile[index] ?? '').replace(/\D/g, '');
  const phones = roles.flatMap((role, index): PhoneColumn[] =>
    role === 'phone' ? [{ index, label: labelAt(index) }] : [],
  );
  for (const [index, role] of roles.entries()) {
    if (role !== 'label' && role !== 'extension') continue;
    const named = phones.filter((phone) => markAt(phone.index) === markAt(index));
    const desks = phones.filter(({ label }) => ['', 'Work', 'Main'].includes(label));
    const likely = [named, desks].find(({ length }) => length > 0) ?? phones;
    const phone = likely.filter((each) => each.index < index).at(-1) ?? likely[0];
    if (phone) phone[`${role}Index`] ??= index;
  }
  return phones;
}
