import type { GatedAction } from '@/lib/entitlement/gates';

/** A calculation's results in the user's words and units. The screen, the PDF and the text share it. */
export interface Report {
  /** The small line above the headline, such as "Raked wall". */
  caption: string;
  headline: string;
  /** Up to three. */
  stats: LabelledValue[];
  notices: ReportNotice[];
  /** Each is a tab on the screen. */
  tables: ReportTable[];
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface ReportNotice {
  tone: 'success' | 'warning' | 'muted';
  message: string;
}

export interface ReportTable {
  id: string;
  title: string;
  /** Column headings; the first column is narrow, for a number. Without them, a row is a label and a value. */
  columns?: string[];
  /** How to read the table, such as where the tape hooks on. */
  note?: string;
  /** Called only when the table is shown, so that a keystroke does not format 2,000 rows. */
  listRows(): ReportRow[];
  /** Offers the set-out view. */
  listMarks?(): MarkList;
  /** The table is hidden from a tier that locks this action. */
  gatedAction?: GatedAction;
}

export interface ReportRow {
  /** Unique in its table. The shape or dimension with the same id is highlighted with the row. */
  id: string;
  /** The first cell names the row. The others are its values. */
  cells: string[];
  /** A second line under the cells. */
  detail?: string;
}

export interface MarkList {
  /** Where the tape hooks on, such as "from the left end". */
  origin: string;
  marks: { positionMm: number; label?: string }[];
}
