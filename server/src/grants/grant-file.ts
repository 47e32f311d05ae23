import { CsvError, parse } from 'csv-parse/sync';
import { isDeepStrictEqual } from 'node:util';

import { formatGrantRow, GRANT_COLUMNS, grantRowSchema, normalizeName } from './grant-row.js';
import type { Grant } from './grant.entity.js';

const DELIMITERS = [',', ';', '\t'];
/** The header may follow a title or Excel's `sep=;` line. */
const MAX_HEADER_ROW_NUMBER = 10;
const MAX_REPORTED_ERROR_COUNT = 100;

interface Header {
  readonly delimiter: string;
  readonly rowIndex: number;
  readonly columnNames: readonly string[];
}

class GrantFileError extends Error {
  override readonly name = 'GrantFileError';

  constructor(errors: readonly string[]) {
    const lines = errors.slice(0, MAX_REPORTED_ERROR_COUNT);
    if (errors.length > lines.length) lines.push(`... and ${errors.length - lines.length} more`);
    super(['The grant file is invalid; nothing was imported.', ...lines].join('\n'));
  }
}

/** Keeps empty rows, so that an index plus 1 is the row number that a spreadsheet shows. */
function parseRows(content: Buffer, delimiter: string, maxRowCount?: number): string[][] {
  try {
    return parse(content, {
      bom: true,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      to: maxRowCount,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new GrantFileError([`Row ${Number(error.records) + 1}: ${error.message}`]);
  }
}

/** Returns the first row that has at least two of GRANT_COLUMNS. */
function findHeader(content: Buffer): Header {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(content, delimiter, MAX_HEADER_ROW_NUMBER);
    for (const [rowIndex, cells] of rows.entries()) {
      const columnNames = cells.map(normalizeName);
      const matchCount = GRANT_COLUMNS.filter((name) => columnNames.includes(name)).length;
      if (matchCount >= 2) return { delimiter, rowIndex, columnNames };
    }
  }
  throw new GrantFileError([
    `No header row found: expected a UTF-8 CSV file with the columns ${GRANT_COLUMNS.join(', ')}`,
  ]);
}

function validateHeader({ rowIndex, columnNames }: Header): void {
  const errors = GRANT_COLUMNS.flatMap((column) => {
    const count = columnNames.filter((name) => name === column).length;
    if (count === 1) return [];
    return `Row ${rowIndex + 1}, column ${column}: expected once in the header, found ${count} times`;
  });
  if (errors.length > 0) throw new GrantFileError(errors);
}

/** Returns the grant of one row, or its errors, each of which starts with the column. */
function parseRow(cells: string[], { columnNames }: Header): { grant?: Grant; errors: string[] } {
  const cellCount = cells.findLastIndex((cell) => cell !== '') + 1;
  if (cellCount === 0) return { errors: [] };
  if (cellCount > columnNames.length) {
    return { errors: [`column ${cellCount}: the header has only ${columnNames.length} columns`] };
  }

  const row = Object.fromEntries(
    GRANT_COLUMNS.map((column) => [column, cells[columnNames.indexOf(column)] ?? '']),
  );
  const result = grantRowSchema.safeParse(row);
  const errors = result.error?.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return `column ${column}, value ${JSON.stringify(row[column])}: ${message}`;
  });
  return { grant: result.data, errors: errors ?? [] };
}

/** Returns the distinct grants of a CSV file, or throws a GrantFileError with all its errors. */
export function parseGrantFile(content: Buffer): Grant[] {
  const header = findHeader(content);
  validateHeader(header);

  const entries = new Map<string, { grant: Grant; rowNumber: number }>();
  const fileErrors: string[] = [];
  for (const [rowIndex, cells] of parseRows(content, header.delimiter).entries()) {
    if (rowIndex <= header.rowIndex) continue;
    const rowNumber = rowIndex + 1;
    const trimmedCells = cells.map((cell) => cell.trim());
    const { grant, errors } = parseRow(trimmedCells, header);
    fileErrors.push(...errors.map((error) => `Row ${rowNumber}, ${error}`));
    if (!grant) continue;

    const key = `${grant.store}:${grant.storeIdentifier}`;
    const duplicate = entries.get(key);
    if (!duplicate) {
      entries.set(key, { grant, rowNumber });
    } else if (!isDeepStrictEqual(duplicate.grant, grant)) {
      fileErrors.push(
        `Row ${rowNumber}, column store_identifier: repeats row ${duplicate.rowNumber} with different values`,
      );
    }
  }

  if (fileErrors.length > 0) throw new GrantFileError(fileErrors);
  return Array.from(entries.values(), ({ grant }) => grant);
}

/** Returns CSV that `parseGrantFile` reads back unchanged. */
export function formatGrantFile(grants: readonly Grant[]): string {
  return [GRANT_COLUMNS.join(','), ...grants.map(formatGrantRow)].join('\n');
}
