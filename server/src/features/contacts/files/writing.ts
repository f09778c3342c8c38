import { type Contact, type ContactNumber, limits } from '@bpc/protocol';
import Papa from 'papaparse';

export const producerId = '-//Business Phone Chat//EN';

/** The columns of numbers are headed as Google's are, which most address books can read. */
export const csvHeadings = [
  ...['Name', 'Job Title', 'Company', 'Email'],
  ...Array.from({ length: limits.contactNumbers }, (_, n) => [
    `Phone ${n + 1} - Label`,
    `Phone ${n + 1} - Value`,
  ]).flat(),
];

/** Where a formula could begin. Much of Europe's spreadsheets start a new cell at a semicolon. */
const formula = `(?=['"\\s]{0,${limits.contactTextLength}}[=+\\-@＝＋－＠])`;
const toGuard = new RegExp(`(^|;)${formula}`, 'g');
const guard = new RegExp(`(^|;)'${formula}`, 'g');

const guarded = (text: string | null): string => text?.replace(toGuard, "$1'") ?? '';
export const unguarded = (cell: string): string => (cell.includes("'") ? cell.replace(guard, '$1') : cell);

const written = ({ number, extension }: ContactNumber): string => (extension ? `${number} ext. ${extension}` : number);

export const csvHeader = `\uFEFF${csvHeadings.join(',')}\r\n`;

export function toCsvRow({ name, title, company, email, numbers }: Contact): string {
  // The apostrophe keeps a spreadsheet from dropping a plus or a zero, and from rounding.
  const phones = numbers.flatMap((number) => [guarded(number.label), `'${written(number)}`]);
  const cells = [...[name, title, company, email].map(guarded), ...phones];
  return `${Papa.unparse([cells])}${','.repeat(csvHeadings.length - cells.length)}\r\n`;
}

const escaped = (text: string): string => text.replace(/[\\,;]/g, '\\$&');

/** A line holds 75 bytes, and a character takes up to 4. */
const folded = (line: string): string =>
  Buffer.byteLength(line) <= 75 ? line : (line.match(/[ -~]{19,74}|.{1,18}/gsu) ?? []).join('\r\n ');

const phoneTypes = new Map(Object.entries({ mobile: 'CELL', work: 'WORK', home: 'HOME', fax: 'FAX', pager: 'PAGER' }));

/** Version 3.0, which every address book reads. */
export function toVCard({ id, name, title, company, email, numbers }: Contact): string {
  const phones = numbers.flatMap((number, index) => {
    if (!number.label) return `TEL:${written(number)}`;
    const [group, type] = [`item${index + 1}`, phoneTypes.get(number.label.toLowerCase())];
    return [
      `${group}.TEL${type ? `;TYPE=${type}` : ''}:${written(number)}`,
      `${group}.X-ABLabel:${escaped(number.label)}`,
    ];
  });
  const details = Object.entries({ ORG: company, TITLE: title, EMAIL: email });
  const lines = [
    ...['BEGIN:VCARD', 'VERSION:3.0', `PRODID:${producerId}`, `UID:${id}`],
    ...[`FN:${escaped(name)}`, `N:;${escaped(name)};;;`],
    ...details.flatMap(([property, value]) => (value ? `${property}:${escaped(value)}` : [])),
    ...phones,
    'END:VCARD',
  ];
  return `${lines.map(folded).join('\r\n')}\r\n`;
}
