/** A cut or an offcut: its sheet, and its position in that sheet's plan. */
export interface PlanItem {
  sheetIndex: number;
  index: number;
}

export type PlanItemKind = 'cut' | 'offcut';

export function getPlanItemId(kind: PlanItemKind, { sheetIndex, index }: PlanItem): string {
  return `${kind}-${sheetIndex}-${index}`;
}

export function parsePlanItemId(kind: PlanItemKind, id: string | undefined): PlanItem | undefined {
  const [idKind, sheetIndex, index] = id?.split('-') ?? [];
  return idKind === kind ? { sheetIndex: Number(sheetIndex), index: Number(index) } : undefined;
}

export function getPartId(partIndex: number): string {
  return `parts.${partIndex}`;
}

/** Reads a part's id, or the id of one of its fields. */
export function parsePartId(id: string | undefined): number | undefined {
  const [list, partIndex] = id?.split('.') ?? [];
  return list === 'parts' && partIndex !== undefined ? Number(partIndex) : undefined;
}
