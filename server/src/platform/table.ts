import { Refusal } from '@bpc/protocol';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

/** A list of names is too little text to tell more of them apart. */
const encodings = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'];
const separators = [',', ';', '\t', '|'];
/** How many rows of titles and notes may stand above the header. */
const headerDepth = 50;
const headerReach = 2 ** 16;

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

function decodeText(bytes: Buffer): string {
  // All of it, since the only accent may be in the last row.
  const { encoding } = chardet.detect(bytes, { includeEncodings: encodings, maxBytes: bytes.length + 1 });
  if (!encoding) throw new Refusal('invalid', 'This file is not text that can be read. Save it as CSV UTF-8.');
  return iconv.decode(bytes, encoding);
}

function plainHeading(heading: string): string {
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
function findHeader<Field>(
  text: string,
  shape: TableShape<Field>,
): { delimiter: string; headerRow: number; columns: Table<Field>['columns'] } {
  for (const delimiter of separators) {
    const { data } = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: headerDepth, fastMode: false });
    for (const [index, cells] of data.entries()) {
      const columns = cells.map((cell) => ({ heading: cell.trim(), field: shape.fieldOf(plainHeading(cell)) }));
      if (shape.isHeader(columns.flatMap(({ field }) => field ?? []))) {
        return { delimiter, headerRow: index + 1, columns };
      }
    }
  }
  throw new Refusal('invalid', `The file must be saved as CSV, and needs a header row with ${shape.needs}.`);
}

/** Reads a CSV file as spreadsheets save it. Empty rows and repeats of the header are left out. */
export function readTable<Field>(bytes: Buffer, shape: TableShape<Field>): Table<Field> {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const { delimiter, headerRow, columns } = findHeader(text.slice(0, headerReach), shape);
  const rows: TableRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      if (++row <= headerRow) return;
      // It swallows the rows after it, so no part of the file can be trusted.
      if (errors.length > 0) throw new Refusal('invalid', `Row ${row} has a quotation mark that is out of place.`);
      const cells = data.map((cell) => cell.trim());
      if (!cells.some(Boolean) || columns.every(({ heading }, index) => heading === cells[index])) return;
      const fault = cells.slice(columns.length).some(Boolean)
        ? `It has more cells than the header. Put quotation marks around a value that contains "${delimiter}".`
        : undefined;
      if (rows.push({ row, cells, fault }) > shape.maxRows) {
        throw new Refusal('too_large', `A file holds at most ${shape.maxRows.toLocaleString('en')} rows. Split it.`);
      }
    },
  });
  return { columns, rows };
}
