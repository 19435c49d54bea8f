import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';

import { serialSchema } from '@/shared/validation/label';
import { normalizeAsciiInput } from '@/shared/validation/text';

const DELIMITERS = [',', ';', '\t', '|'];
const SERIAL_HEADING = /^(serial(number|no|nr)?s?|sn|序列号)$/i;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const MAX_REPORTED_PROBLEMS = 20;

interface Row {
  /** The row's number in a spreadsheet, from 1. */
  number: number;
  /** Trimmed, and without trailing empty cells. */
  cells: string[];
  /** The index of the cell that is a serial heading, or -1. */
  headingIndex: number;
  syntaxError?: string;
}

function isSerialHeading(cell: string): boolean {
  return SERIAL_HEADING.test(cell.replace(/[\s\p{P}]/gu, ''));
}

function isHeader(row: Row): boolean {
  return row.headingIndex >= 0;
}

function parseRows(text: string, delimiter: string): Row[] {
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter });
  const syntaxErrors = new Map(errors.map(({ row, message }) => [row, message]));
  return data
    .map((rawCells, index) => {
      const cells = rawCells.map(normalizeAsciiInput);
      return {
        number: index + 1,
        cells: cells.slice(0, cells.findLastIndex(Boolean) + 1),
        headingIndex: cells.findIndex(isSerialHeading),
        syntaxError: syntaxErrors.get(index),
      };
    })
    .filter(({ cells }) => cells.length > 0);
}

/** Uses the delimiter that gives the widest header. Title rows mislead Papa Parse's own guess. */
function parseTable(text: string): Row[] {
  const tables = DELIMITERS.map((delimiter) => parseRows(text, delimiter));
  return maxBy(tables, (rows) => rows.findLast(isHeader)?.cells.length ?? 0) ?? [];
}

/** A title such as "Serial numbers" also looks like a header, but has no serial below it. */
function findHeader(rows: Row[]): Row | undefined {
  let header: Row | undefined;
  for (const row of rows) {
    if (isHeader(row)) header = row;
    else if (header && !findRowProblem(row, header)) break;
  }
  return header;
}

function getSerialCell(row: Row, header: Row | undefined): string {
  return row.cells[header?.headingIndex ?? 0] ?? '';
}

/** "Total" and "Batch 7" would be valid serials once upper-cased and stripped of spaces. */
function isProse(cell: string): boolean {
  return !/\d/.test(cell) || (/\s/.test(cell) && /[a-z]{3}/.test(cell));
}

function findRowProblem(row: Row, header: Row | undefined): string | undefined {
  const cell = getSerialCell(row, header);
  const quotedCell = JSON.stringify(cell.slice(0, 60));
  if (row.syntaxError) return row.syntaxError;
  if (row.cells.length > (header?.cells.length ?? 1)) return 'it has more cells than the header';
  if (cell === '') return 'the serial is empty';
  if (SCIENTIFIC_NOTATION.test(cell)) {
    return `${quotedCell} was rounded by a spreadsheet; format the column as text`;
  }
  if (!serialSchema.safeParse(cell).success || isProse(cell)) {
    return `${quotedCell} is not a serial (4 to 32 letters and digits, at least one digit)`;
  }
  return undefined;
}

function formatProblems(problems: string[]): string {
  const omittedCount = problems.length - MAX_REPORTED_PROBLEMS;
  const summary = omittedCount > 0 ? [`${omittedCount} more rows have problems.`] : [];
  return [...problems.slice(0, MAX_REPORTED_PROBLEMS), ...summary].join('\n');
}

/**
 * Returns the normalised serials of a CSV file that has a "serial" column, or of a plain list.
 * Throws an error that names each bad or repeated serial by row.
 */
export function parseSerials(text: string): string[] {
  const rows = parseTable(text);
  const header = findHeader(rows);
  if (!header && rows.every((row) => findRowProblem(row, header))) {
    throw new Error('The file has no column headed "serial". Add one and save it as CSV (UTF-8).');
  }

  const isRepeatedHeader = (row: Row) => row.headingIndex === header?.headingIndex;
  const dataRows = rows.filter(
    (row) => row.number > (header?.number ?? 0) && !isRepeatedHeader(row),
  );
  const rowNumbersBySerial = new Map<string, number>();
  const problems: string[] = [];
  for (const row of dataRows) {
    const problem = findRowProblem(row, header);
    if (problem) {
      problems.push(`Row ${row.number}: ${problem}.`);
      continue;
    }
    const serial = serialSchema.parse(getSerialCell(row, header));
    const firstRowNumber = rowNumbersBySerial.get(serial);
    if (firstRowNumber)
      problems.push(`Row ${row.number}: ${serial} repeats row ${firstRowNumber}.`);
    else rowNumbersBySerial.set(serial, row.number);
  }

  if (problems.length > 0) throw new Error(formatProblems(problems));
  if (rowNumbersBySerial.size === 0) throw new Error('The file has no serial below its header.');
  return [...rowNumbersBySerial.keys()];
}
