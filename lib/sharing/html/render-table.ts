import { sumBy } from '@/lib/sum-by';

import type { DocumentRow, TableBlock } from '../document';
import { renderElement, renderTextElement } from './element';

/** The height of a part in text lines, about a third of a page. */
const MAX_PART_LINE_COUNT = 12;
/** As a fraction of a row's line. */
const DETAIL_LINE_HEIGHT = 0.7;
/** Characters that fit one line across the page. */
const PAGE_LINE_LENGTH = 108;
/** A shorter table reads better in one piece than side by side. */
const MIN_SIDE_BY_SIDE_ROW_COUNT = 6;
const MIN_THREE_PANEL_ROW_COUNT = 12;

function getRowLength({ cells }: DocumentRow): number {
  return cells.join('  ').length;
}

function estimateLineCount(row: DocumentRow, lineLength: number): number {
  const explicitLineCount = Math.max(...row.cells.map((cell) => cell.split('\n').length));
  const cellLineCount = Math.max(explicitLineCount, Math.ceil(getRowLength(row) / lineLength));
  return cellLineCount + DETAIL_LINE_HEIGHT * Math.ceil((row.detail?.length ?? 0) / lineLength);
}

/** How many panels of `table` fit side by side. */
function getPanelCount({ rows, columns, textColumnCount }: TableBlock): number {
  if (textColumnCount !== undefined || rows.length < MIN_SIDE_BY_SIDE_ROW_COUNT) return 1;
  const isNarrow = columns?.length === 2 && rows.every((row) => getRowLength(row) <= PAGE_LINE_LENGTH / 4);
  return isNarrow && rows.length >= MIN_THREE_PANEL_ROW_COUNT ? 3 : 2;
}

/** Distributes the rows, in order, into parts of equally tall panels. */
function splitRows(table: TableBlock): DocumentRow[][][] {
  const panelCount = getPanelCount(table);
  const getLineCount = (row: DocumentRow): number => estimateLineCount(row, PAGE_LINE_LENGTH / panelCount);
  const totalLineCount = sumBy(table.rows, getLineCount);
  const partCount = Math.ceil(totalLineCount / (panelCount * MAX_PART_LINE_COUNT));
  const parts = Array.from({ length: partCount }, () =>
    Array.from({ length: panelCount }, (): DocumentRow[] => []),
  );
  const panels = parts.flat();
  let lineCount = 0;
  for (const row of table.rows) {
    const rowMidpoint = lineCount + getLineCount(row) / 2;
    // At a boundary, the earlier panel takes the row.
    panels[Math.ceil((rowMidpoint * panels.length) / totalLineCount) - 1]?.push(row);
    lineCount += getLineCount(row);
  }
  return parts.filter((part) => part.some((panel) => panel.length > 0));
}

function getCellClass({ textColumnCount = 1 }: TableBlock, columnIndex: number): string {
  return columnIndex < textColumnCount ? 'text' : 'value';
}

/** A row and its detail share a `tbody`, which a page break cannot enter. */
function renderRow(table: TableBlock, { cells, detail }: DocumentRow, isDetailInline: boolean): string {
  const detailElement = renderTextElement('span', 'detail', detail);
  const cellElements = cells.map((cell, index) =>
    renderElement('td', getCellClass(table, index), [
      renderTextElement('span', '', cell),
      index === 0 && isDetailInline ? detailElement : '',
    ]),
  );
  const checkbox = table.hasCheckboxes ? '<td class="checkbox"><span></span></td>' : '';
  const indent = table.hasCheckboxes ? '<td></td>' : '';
  const detailRow = `<tr>${indent}<td class="second-line" colspan="${cells.length}">${detailElement}</td></tr>`;
  return `<tbody><tr>${checkbox}${cellElements.join('')}</tr>${detail && !isDetailInline ? detailRow : ''}</tbody>`;
}

function renderPanel(table: TableBlock, rows: readonly DocumentRow[], isFullWidth: boolean): string {
  const { columns, textColumnCount = 1, hasCheckboxes } = table;
  const bodies = rows.map((row) => renderRow(table, row, isFullWidth && !columns));
  if (!columns) return renderElement('table', 'pairs', bodies);
  const headings = columns.map((heading, index) =>
    renderTextElement('th', getCellClass(table, index), heading),
  );
  const head = `<thead><tr>${hasCheckboxes ? '<td></td>' : ''}${headings.join('')}</tr></thead>`;
  return renderElement('table', `text-columns-${textColumnCount}`, [head, ...bodies]);
}

/**
 * WebKit, which prints on iOS, does not repeat a table's header on each page. So a table is split into
 * parts that a page break cannot enter, each with its own title and header. A narrow table's part has
 * panels side by side. Each part names `sectionTitle`, so that a loose page says which wall it is for.
 */
export function renderTable(table: TableBlock, sectionTitle: string | undefined): string {
  const { title, note, total } = table;
  const parts = splitRows(table);
  const renderedParts = parts.map((panels, index) => {
    const tables = panels.map(
      (rows) => `<div>${rows.length > 0 ? renderPanel(table, rows, panels.length === 1) : ''}</div>`,
    );
    const totalElements = total && [
      renderTextElement('span', '', total.label),
      renderTextElement('span', '', total.value),
    ];
    return renderElement('div', 'block', [
      renderElement('div', 'table-title', [
        renderTextElement('h3', '', index === 0 ? title : `${title}, continued`),
        renderTextElement('p', 'label', sectionTitle),
      ]),
      renderTextElement('p', 'note', index === 0 ? note : undefined),
      renderElement('div', 'panels', tables),
      totalElements && index === parts.length - 1 ? renderElement('div', 'total', totalElements) : '',
    ]);
  });
  return renderedParts.join('');
}
