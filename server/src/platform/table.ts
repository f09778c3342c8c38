import { Refusal } from '@bpc/protocol';
import Papa from 'papaparse';

export const separators = [',', ';', '\t', '|'];
/** How many rows of titles and notes may stand above the header. */
const headerDepth = 50;
const headerReach = 2 ** 16;
const rowsAtOnce = 200;
const rowReach = 2 ** 18;
/** A spreadsheet may save every row that it has, however many are empty. */
const sheetRows = 2 ** 20 + 1;

export interface TableShape<Field> {
  /** What a column holds. Its heading comes in lower case, with only its letters and digits: `emailaddress`. */
  fieldOf(heading: string): Field | undefined;
  /** Whether a row that names these fields is the header. */
  isHeader(fields: Field[]): boolean;
  /** Ends the sentence "The file needs a header row with …". */
  needs: string;
  maxRows: number;
}

export interface TableRow {
  /** From 1, counting the header and empty rows too. */
  row: number;
  /** Trimmed. A short row has fewer cells than there are columns. */
  cells: string[];
  /** Why the cells cannot be trusted to stand under their headings. */
  fault?: string;
}

export interface Table<Field> {
  columns: { heading: string; field?: Field }[];
  rows: TableRow[];
}

export interface Layout<Field> extends Pick<Table<Field>, 'columns'> {
  delimiter: string;
  /** From 1, or 0 for a file with no header. */
  headerRow: number;
}

export const withPlainLines = (text: string): string => text.replaceAll('\uFEFF', '').replace(/\r\n?/g, '\n');

export function plainHeading(heading: string): string {
  return heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Spreadsheets turn a long number into `1.20256E+10` or `12025550143.0`, from which nothing should be dialled. */
export function spreadsheetDamage(cell: string): string | undefined {
  return /^[+-]?\d+([.,]\d+)?e[+-]?\d+$|^[+-]?\d{5,}[.,]00?$/i.test(cell)
    ? `A spreadsheet has turned the number into ${cell}. Format the column as text, and type the number again.`
    : undefined;
}

/** The separator is whichever one makes a header, since titles and `sep=` lines mislead a guess by counting. */
export function findHeader<Field>(
  text: string,
  shape: Pick<TableShape<Field>, 'fieldOf' | 'isHeader'>,
): Layout<Field> | undefined {
  const top = text.slice(0, headerReach);
  for (const delimiter of separators) {
    const { data } = Papa.parse<string[]>(top, { delimiter, newline: '\n', preview: headerDepth, fastMode: false });
    for (const [index, cells] of data.entries()) {
      const columns = cells.map((cell) => ({ heading: cell.trim(), field: shape.fieldOf(plainHeading(cell)) }));
      if (shape.isHeader(columns.flatMap(({ field }) => field ?? []))) {
        return { delimiter, headerRow: index + 1, columns };
      }
    }
  }
  return undefined;
}

/** Parses only as far as it is asked, so that a caller can pause within a long file. */
function* parsedRows(text: string, delimiter: string): Generator<Papa.ParseStepResult<string[]>> {
  for (let rest = text; rest;) {
    const results: Papa.ParseStepResult<string[]>[] = [];
    Papa.parse<string[]>(rest.slice(0, rowReach), {
      delimiter,
      newline: '\n',
      fastMode: false,
      step: (result, parser) => void (results.push(result) === rowsAtOnce && parser.abort()),
    });
    const last = results.at(-1);
    if (rest.length > rowReach && last && last.meta.cursor >= rowReach) {
      // It was cut short, so it is read again with the next part.
      if (results.length > 1) results.pop();
      else if (last.errors.length === 0)
        throw new Refusal('invalid', 'This file has a row that is too long to be CSV.');
    }
    yield* results;
    rest = rest.slice(results.at(-1)?.meta.cursor ?? rest.length);
  }
}

/** Takes text with plain lines. Empty rows and repeats of the header are left out. */
export function* tableRows<Field>(text: string, layout: Layout<Field>, maxRows: number): Generator<TableRow> {
  const { delimiter, headerRow, columns } = layout;
  const tooLong = `A file holds at most ${maxRows.toLocaleString('en')} rows. Split it.`;
  let [row, count] = [0, 0];
  for (const { data, errors } of parsedRows(text, delimiter)) {
    if (++row > sheetRows) throw new Refusal('too_large', tooLong);
    if (row <= headerRow) continue;
    // It swallows the rows after it, so no part of the file can be trusted.
    if (errors.length > 0) throw new Refusal('invalid', `Row ${row} has a quotation mark that is out of place.`);
    const cells = data.map((cell) => cell.trim());
    if (!cells.some(Boolean) || columns.every(({ heading }, index) => heading === cells[index])) continue;
    if (++count > maxRows) throw new Refusal('too_large', tooLong);
    const fault = cells.slice(columns.length).some(Boolean)
      ? `It has more cells than the header. Put quotation marks around a value that contains "${delimiter}".`
      : undefined;
    yield { row, cells, fault };
  }
}

/** Reads a CSV file as spreadsheets save it. */
export function readTable<Field>(saved: string, shape: TableShape<Field>): Table<Field> {
  const text = withPlainLines(saved);
  const layout = findHeader(text, shape);
  if (!layout)
    throw new Refusal('invalid', `The file must be saved as CSV, and needs a header row with ${shape.needs}.`);
  return { columns: layout.columns, rows: [...tableRows(text, layout, shape.maxRows)] };
}
