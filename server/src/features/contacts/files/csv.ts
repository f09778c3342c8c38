import { type ColumnRole, type ContactImport, describesContacts, limits, Refusal } from '@bpc/protocol';
import Papa from 'papaparse';
import { fullNameFrom, tidyCell } from '../../../platform/cells';
import { findHeader, type Layout, plainHeading, separators, tableRows, withPlainLines } from '../../../platform/table';
import { phoneColumns, roleOf, withoutHonorifics } from './columns';
import type { FileRecord } from './entry';
import { csvHeadings, unguarded } from './writing';

export interface Sheet {
  columns: ContactImport['columns'];
  records: Iterable<FileRecord>;
}

const sampleRows = 50;
const sampleReach = 2 ** 16;
const looksLikeNumber = (cell: string): boolean => /^['+(\s]*\d[\d\s()./-]{5,}\d/.test(cell.slice(0, 100));

/** For a file whose headings are unknown or missing: the separator that makes the most rows with a number in them. */
function guessLayout(text: string): Layout<ColumnRole> {
  const [best] = separators
    .map((delimiter) => {
      const { data } = Papa.parse<string[]>(text.slice(0, sampleReach), { delimiter, preview: sampleRows });
      return { delimiter, data, listed: data.filter((cells) => cells.length > 1 && cells.some(looksLikeNumber)) };
    })
    .sort((a, b) => b.listed.length - a.listed.length);
  const [first] = best?.listed ?? [];
  if (!best || !first || /^\s*[[{<]/.test(text)) {
    throw new Refusal(
      'invalid',
      'This file is neither a vCard nor a CSV file with columns of names and phone numbers.',
    );
  }
  const above = best.data.slice(0, best.data.indexOf(first));
  const headerRow = above.findIndex((cells) => cells.length >= first.length && cells.filter(Boolean).length > 1) + 1;
  const headings = above[headerRow - 1] ?? Array<string>(Math.max(...best.listed.map(({ length }) => length))).fill('');
  const columns = headings.map((heading) => ({ heading: heading.trim(), field: roleOf(plainHeading(heading)) }));
  return { delimiter: best.delimiter, headerRow, columns };
}

function* recordsOf(text: string, layout: Layout<ColumnRole>, roles: ColumnRole[]): Generator<FileRecord> {
  const headings = layout.columns.map(({ heading }) => heading);
  const isOurs = csvHeadings.every((heading, index) => heading === headings[index]);
  const phones = phoneColumns(headings, roles);
  const places = new Map<ColumnRole, number[]>();
  for (const [index, role] of roles.entries()) places.set(role, [...(places.get(role) ?? []), index]);

  for (const { row, cells, fault } of tableRows(text, layout, limits.importedContacts)) {
    const at = (index = -1): string => unguarded(cells[index] ?? '');
    const cell = (role: ColumnRole): string | undefined =>
      places.has(role) ? tidyCell(at(places.get(role)?.find((index) => cells[index]))) : undefined;
    yield {
      row,
      fault,
      isOurs,
      name: fullNameFrom(cell('name') ?? '', cell('firstName'), cell('lastName'), cell('middleName')),
      company: cell('company') ?? '',
      title: cell('title') ?? '',
      email: cell('email') ?? '',
      phones: phones
        .filter(({ index }) => cells[index])
        .map(({ index, label, labelIndex, extensionIndex }) => ({
          value: cells[index] ?? '',
          // Google stars the label of the preferred number.
          label: at(labelIndex).replace(/^\* /, '') || label,
          extension: at(extensionIndex),
        })),
    };
  }
}

/** `chosen` says what each column holds, in place of its heading. */
export function openSheet(decoded: string, chosen?: ColumnRole[]): Sheet {
  const text = withPlainLines(decoded);
  const layout = findHeader(text, { fieldOf: roleOf, isHeader: describesContacts }) ?? guessLayout(text);
  if (layout.columns.length > limits.importedColumns) {
    throw new Refusal('too_large', `A file holds at most ${limits.importedColumns} columns. Delete some.`);
  }
  const roles = chosen ? layout.columns.map((_, index) => chosen[index] ?? 'none') : withoutHonorifics(layout.columns);
  const sample: string[][] = [];
  for (const { cells } of tableRows(text, layout, limits.importedContacts))
    if (sample.push(cells) === sampleRows) break;
  return {
    columns: layout.columns.map(({ heading }, index) => ({
      heading: heading.slice(0, limits.nameLength),
      example: tidyCell(sample.find((cells) => cells[index])?.[index]?.slice(0, limits.nameLength)),
      role: roles[index] ?? 'none',
    })),
    records: recordsOf(text, layout, roles),
  };
}
