import type { AccentName } from '@/constants/theme';
import type { Drawing } from '@/lib/diagram/drawing';
import type { LabelledValue, Report, ReportNotice, ReportRow } from '@/lib/reports/report';

/** The content of something shared. The PDF and the text are two renderings of it. All text is unescaped. */
export interface SharedDocument {
  /** Such as "Cut sheet". */
  typeName: string;
  title: string;
  /** The title block, such as the client and the site. */
  details: LabelledValue[];
  sections: DocumentSection[];
}

export interface DocumentSection {
  /** A section with a title starts a new page. */
  title?: string;
  accent: AccentName;
  blocks: DocumentBlock[];
}

export type DocumentBlock =
  | ({ type: 'summary' } & Pick<Report, 'caption' | 'headline' | 'stats'>)
  | ({ type: 'notice' } & ReportNotice)
  | { type: 'paragraph'; title: string; text: string }
  | { type: 'drawing'; buildDrawing: () => Drawing }
  | TableBlock;

export type DocumentRow = Omit<ReportRow, 'id'>;

export interface TableBlock {
  type: 'table';
  title: string;
  note?: string;
  /** Without headings, a row is a label and a value. */
  columns?: string[];
  /** How many leading columns hold text, which is left-aligned. The default is 1. A table that sets it takes the page's full width. */
  textColumnCount?: number;
  rows: DocumentRow[];
  total?: LabelledValue;
  /** Gives each printed row a box to tick off. */
  hasCheckboxes?: boolean;
}

/** Omits the entries that have no value. */
export function listDetails(valuesByLabel: Record<string, string | null | undefined>): LabelledValue[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

export function createValueTable(title: string, values: readonly LabelledValue[]): TableBlock {
  return { type: 'table', title, rows: values.map(({ label, value }) => ({ cells: [label, value] })) };
}

export function createWarning(message: string): DocumentBlock {
  return { type: 'notice', tone: 'warning', message };
}
