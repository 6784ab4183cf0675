import type { Paper } from '@/lib/services/document-services';
import type { UnitSystem } from '@/lib/units/unit-preferences';

const MARGIN_PT = 40;

/** A4 and US Letter. */
export const PAPERS: Record<UnitSystem, Paper> = {
  metric: { widthPt: 595, heightPt: 842, marginPt: MARGIN_PT },
  imperial: { widthPt: 612, heightPt: 792, marginPt: MARGIN_PT },
};
