import { applyOpacity, createStylesHook } from '@/components/theme';
import { RADII, SPACING } from '@/constants/theme';

/** A table is one card drawn in slices, because its rows are virtualized. */
export const useTableStyles = createStylesHook(({ colors, accent }) => ({
  slice: { borderColor: colors.border, borderWidth: 1, borderTopWidth: 0, backgroundColor: colors.card },
  top: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
  },
  bottom: { overflow: 'hidden', borderBottomLeftRadius: RADII.lg, borderBottomRightRadius: RADII.lg },
  row: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  selectedRow: { backgroundColor: applyOpacity(accent, 0.08) },
  cells: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** The first column of a table that numbers its rows. */
  indexCell: { minWidth: 48 },
  labelCell: { flex: 1.3 },
  valueCell: { flex: 1 },
  /** The value of a label-and-value row takes only the width that it needs. */
  looseValueCell: { maxWidth: '55%' },
}));
