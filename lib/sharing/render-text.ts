import type { LabelledValue } from '@/lib/reports/report';

import type { DocumentBlock, DocumentRow, SharedDocument, TableBlock } from './document';

function formatValue({ label, value }: LabelledValue): string {
  return `${label}: ${value}`;
}

/** Messages use proportional fonts, so each cell repeats its heading instead of aligning under it. */
function formatRow({ cells, detail }: DocumentRow, columns: TableBlock['columns']): string {
  const [name, ...values] = cells.map((cell, index) =>
    [cell && columns?.[index], cell.replaceAll('\n', ' ')].filter(Boolean).join(' '),
  );
  const line = [name, values.filter(Boolean).join(', ')].filter(Boolean).join(': ');
  return detail ? `${line} (${detail})` : line;
}

function listLines(block: DocumentBlock): (string | undefined)[] {
  switch (block.type) {
    case 'summary':
      return [block.caption, block.headline, ...block.stats.map(formatValue)];
    case 'notice':
      return [block.tone === 'warning' ? `Check: ${block.message}` : block.message];
    case 'paragraph':
      return [block.title, block.text];
    case 'drawing':
      return [];
    case 'table':
      if (block.rows.length === 0) return [];
      return [
        block.title,
        block.note,
        ...block.rows.map((row) => formatRow(row, block.columns)),
        block.total && formatValue(block.total),
      ];
  }
}

/** The document as a plain-text message, without its drawings. */
export function renderText({ typeName, title, details, sections }: SharedDocument): string {
  const paragraphs = [
    [`${title} – ${typeName}`, ...details.map(formatValue)],
    ...sections.flatMap((section) => [
      [section.title && `— ${section.title} —`],
      ...section.blocks.map(listLines),
    ]),
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}
