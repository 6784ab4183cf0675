import { parse } from 'papaparse';

import { createFailure, createSuccess, type Result } from '@/lib/result';
import type { UnitSystem } from '@/lib/units/unit-preferences';

import { checkItemLimit, type TooManyItemsError } from '../validation';
import {
  type CellError,
  parseNameCell,
  parseQuantityCell,
  parseSizeCell,
  parseYesNoCell,
} from './table-cells';
import { readHeader, type TableColumn, type TableHeader } from './table-header';
import type { CutListPart } from './types';

/** Check a picked file's size against this before reading it. */
export const MAX_TABLE_BYTE_COUNT = 1_000_000;

export interface InvalidRowError {
  code: 'invalid_row';
  /** `extra_cell` is a cell past the last column, as an unquoted decimal comma makes. */
  reason: CellError['reason'] | 'duplicate_column' | 'extra_cell' | 'invalid_quotes';
  /** The row as a spreadsheet numbers it: from 1, counting title and empty rows. */
  line: number;
  /** The column's title; empty for `extra_cell` and `invalid_quotes`. */
  column: string;
  /** The cell's text; empty for `invalid_quotes`. */
  text: string;
  suggestion?: string;
}

export type PartsTableError =
  { code: 'file_too_large' | 'missing_header' | 'no_parts' } | TooManyItemsError | InvalidRowError;

const DELIMITERS = ['\t', ';', ',', '|'];
/** The header is looked for in this many rows. */
const MAX_HEADER_LINE = 100;
const TOTAL_PATTERN = /^(grand |sub ?)?totals?:?$/i;

/** Reads the parts of a pasted or imported table. A table with any bad cell imports nothing. */
export function parsePartsTable(
  text: string,
  unitSystem: UnitSystem,
): Result<CutListPart[], PartsTableError> {
  if (text.length > MAX_TABLE_BYTE_COUNT || new TextEncoder().encode(text).length > MAX_TABLE_BYTE_COUNT) {
    return createFailure({ code: 'file_too_large' });
  }
  const table = text.replace(/\r\n?/g, '\n');
  // Papa Parse guesses the delimiter from cell counts, which title rows and decimal commas mislead.
  for (const delimiter of DELIMITERS) {
    const firstRows = parse<string[]>(table, { delimiter, preview: MAX_HEADER_LINE }).data;
    for (const [index, row] of firstRows.entries()) {
      const header = readHeader(trimCells(row));
      if (header) return readParts(table, delimiter, header, index + 1, unitSystem);
    }
  }
  return createFailure({ code: 'missing_header' });
}

function readParts(
  table: string,
  delimiter: string,
  header: TableHeader,
  headerLine: number,
  unitSystem: UnitSystem,
): Result<CutListPart[], PartsTableError> {
  if (header.duplicate) {
    const { title } = header.duplicate;
    return createFailure(createRowError('duplicate_column', headerLine, title, title));
  }
  const { data: rows, errors } = parse<string[]>(table, { delimiter });
  const malformedRowIndex = errors.find(({ row = 0 }) => row >= headerLine)?.row;
  const parts: CutListPart[] = [];
  let pieceCount = 0;
  for (let index = headerLine; index < rows.length; index++) {
    if (index === malformedRowIndex)
      return createFailure(createRowError('invalid_quotes', index + 1, '', ''));
    const cells = trimCells(rows[index]!);
    if (isIgnoredRow(cells, header)) continue;
    const part = readPart(cells, header, index + 1, unitSystem);
    if (!part.ok) return part;
    pieceCount += part.value.quantity;
    const limitError = checkItemLimit(pieceCount, 'parts');
    if (limitError) return createFailure(limitError);
    parts.push(part.value);
  }
  return parts.length === 0 ? createFailure({ code: 'no_parts' }) : createSuccess(parts);
}

/** True for an empty row, a repeat of the header, and a totals row. */
function isIgnoredRow(cells: string[], { width, height }: TableHeader): boolean {
  if (cells[width.index] === width.title && cells[height.index] === height.title) return true;
  const firstText = cells.find((cell) => cell !== '');
  return firstText === undefined || TOTAL_PATTERN.test(firstText);
}

function readPart(
  cells: string[],
  header: TableHeader,
  line: number,
  unitSystem: UnitSystem,
): Result<CutListPart, InvalidRowError> {
  const extraCell = cells.slice(header.columnCount).find((cell) => cell !== '');
  if (extraCell !== undefined) return createFailure(createRowError('extra_cell', line, '', extraCell));

  function readCell<Value>(
    column: TableColumn | undefined,
    parseCell: (text: string) => Result<Value, CellError>,
  ): Result<Value, InvalidRowError> {
    const text = (column && cells[column.index]) ?? '';
    const cell = parseCell(text);
    if (cell.ok) return cell;
    return createFailure({
      ...createRowError(cell.error.reason, line, column?.title ?? '', text),
      ...cell.error,
    });
  }

  const width = readCell(header.width, (text) => parseSizeCell(text, header.width.unit, unitSystem));
  if (!width.ok) return width;
  const height = readCell(header.height, (text) => parseSizeCell(text, header.height.unit, unitSystem));
  if (!height.ok) return height;
  const quantity = readCell(header.quantity, parseQuantityCell);
  if (!quantity.ok) return quantity;
  const name = readCell(header.name, parseNameCell);
  if (!name.ok) return name;
  const rotate = readCell(header.rotate, (text) => parseYesNoCell(text, true));
  if (!rotate.ok) return rotate;
  const grain = readCell(header.grain, (text) => parseYesNoCell(text, false));
  if (!grain.ok) return grain;
  return createSuccess({
    ...(name.value !== '' && { name: name.value }),
    widthMm: width.value,
    heightMm: height.value,
    quantity: quantity.value,
    canRotate: rotate.value && !grain.value,
  });
}

function trimCells(row: string[]): string[] {
  return row.map((cell) => cell.trim());
}

function createRowError(
  reason: InvalidRowError['reason'],
  line: number,
  column: string,
  text: string,
): InvalidRowError {
  return { code: 'invalid_row', reason, line, column, text };
}
