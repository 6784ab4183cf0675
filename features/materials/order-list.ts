import { formatStockLength, formatTotalLength } from '@/features/timber/timber-names';
import type { Material } from '@/lib/calculators/calculator-model';
import { calculateConcreteOrder } from '@/lib/calculators/concrete';
import { groupBy } from '@/lib/group-by';
import { isCountedInRows, type MaterialSource } from '@/lib/materials/material-source';
import type { SavedRow } from '@/lib/materials/saved-row';
import type { LabelledValue } from '@/lib/reports/report';
import { sumBy } from '@/lib/sum-by';
import { formatEnteredLength } from '@/lib/units/format-entered-length';
import { formatLength, formatLengthValue } from '@/lib/units/format-length';
import { formatMinimumLength } from '@/lib/units/format-limit';
import { formatCount, formatVolume } from '@/lib/units/format-number';
import type { UnitPreferences } from '@/lib/units/unit-preferences';

import { formatTimberSize } from './timber-size';

export interface OrderLine {
  name: string;
  quantity: string;
  /** Which calculations the line came from. */
  detail?: string;
}

export interface OrderGroup {
  title: string;
  note?: string;
  lines: OrderLine[];
}

interface OrderTotal extends LabelledValue {
  /** Such as "3 sheets". */
  phrase: string;
}

export interface OrderList {
  /** One for each type of material on the list, most significant first. */
  totals: OrderTotal[];
  groups: OrderGroup[];
}

type Item<Type extends Material['type']> = Extract<Material, { type: Type }> & { row: SavedRow };
type CountedItem = Item<'timber' | 'sheet' | 'board'>;

/** By the kind of a calculation that lacks the input to count all of its timber. */
const PARTIAL_COUNT_NOTES: Partial<Record<string, string>> = {
  rafter: 'Multiply by the number of pairs in the roof.',
  stairs: 'That is one stringer each side: add any that go between them.',
};

const sumQuantities = (items: readonly CountedItem[]): number => sumBy(items, ({ quantity }) => quantity);
const sumVolumes = (items: readonly Item<'concrete'>[]): number => sumBy(items, ({ volumeM3 }) => volumeM3);
const sumLengths = (items: readonly Item<'timber'>[]): number =>
  sumBy(items, ({ lengthMm, quantity }) => lengthMm * quantity);

const isStockLength = ({ row }: Item<'timber'>): boolean => row.kind === 'timber';

/** Sums the items that get the same name, and gives each origin its share when there are several. */
function listLines<Counted extends CountedItem>(
  items: readonly Counted[],
  getName: (item: Counted) => string,
  getOrigin: (item: Counted) => string = ({ row }) => row.title,
): OrderLine[] {
  return groupBy(items, getName).map((lineItems) => {
    const origins = groupBy(lineItems, getOrigin);
    const shares = origins.map(
      (originItems) =>
        getOrigin(originItems[0]) + (origins.length > 1 ? ` × ${sumQuantities(originItems)}` : ''),
    );
    return {
      name: getName(lineItems[0]),
      quantity: `× ${sumQuantities(lineItems)}`,
      detail: shares.join(' · '),
    };
  });
}

/** A wall's lengths read as on its cut list. A stringer's or rafter's is the shortest board that will do. */
function formatTimberLength(item: Item<'timber'>, units: UnitPreferences): string {
  if (isStockLength(item)) return formatStockLength(item.lengthMm, units);
  return (item.row.kind === 'wall' ? formatLength : formatMinimumLength)(item.lengthMm, units);
}

function describeTimberGroup(
  items: readonly [Item<'timber'>, ...Item<'timber'>[]],
  units: UnitPreferences,
): string {
  const total = formatTotalLength(sumLengths(items), units);
  if (isStockLength(items[0])) return `${total} in all.`;
  const totalNote = `${total} in all, with nothing added for waste.`;
  const partialCountNote = PARTIAL_COUNT_NOTES[items[0].row.kind];
  return partialCountNote ? `${totalNote} ${partialCountNote}` : totalNote;
}

function listTimberGroups(items: readonly Item<'timber'>[], units: UnitPreferences): OrderGroup[] {
  const getTitle = (item: Item<'timber'>): string =>
    `${formatTimberSize(item, units)} · ${isStockLength(item) ? 'stock lengths' : 'cut lengths'}`;
  // What can be ordered as it stands comes first.
  const getRank = (item: Item<'timber'>): number =>
    isStockLength(item) ? 0 : item.thicknessMm === undefined ? 2 : 1;
  const rankedItems = [...items].sort((first, second) => getRank(first) - getRank(second));
  return groupBy(rankedItems, getTitle).map((groupItems) => {
    const isStock = isStockLength(groupItems[0]);
    const longestFirst = [...groupItems].sort((first, second) => second.lengthMm - first.lengthMm);
    return {
      title: getTitle(groupItems[0]),
      note: describeTimberGroup(groupItems, units),
      lines: listLines(
        longestFirst,
        (item) => formatTimberLength(item, units),
        ({ row, use }) => (isStock ? row.title : `${row.title}: ${use.toLowerCase()}`),
      ),
    };
  });
}

function createSheetGroup(items: readonly Item<'sheet'>[], units: UnitPreferences): OrderGroup {
  const format = { ...units, isInchesOnly: true };
  const formatSize = ({ widthMm, heightMm }: Item<'sheet'>): string =>
    `${formatLengthValue(Math.max(widthMm, heightMm), format)} × ${formatLength(Math.min(widthMm, heightMm), format)}`;
  return {
    title: 'Sheets',
    note:
      items.length > 1
        ? 'Added up by size only. Check that they are the same material and thickness.'
        : undefined,
    lines: listLines(items, formatSize),
  };
}

function listBoardLines(items: readonly Item<'board'>[], units: UnitPreferences): OrderLine[] {
  return listLines(items, ({ use, widthMm }) => `${use}, ${formatEnteredLength(widthMm, units)}`);
}

function createBoardRowGroup(items: readonly Item<'board'>[], units: UnitPreferences): OrderGroup {
  return {
    title: 'Rows of boards · length not included',
    note: 'A row can take more than one board. Multiply the rows by the length of a row, and add for waste.',
    lines: listBoardLines(items, units),
  };
}

function createBoardGroup(items: readonly Item<'board'>[], units: UnitPreferences): OrderGroup {
  return {
    title: 'Boards · length not included',
    note: 'The size is the width. Measure their lengths on site before you order.',
    lines: listBoardLines(items, units),
  };
}

/** The order is rounded up once, after summing. */
function createConcreteGroup(
  items: readonly Item<'concrete'>[],
  { unitSystem }: UnitPreferences,
): OrderGroup {
  const formatAmount = (volumeM3: number): string => formatVolume(volumeM3, unitSystem);
  const { truckVolumeM3, bags } = calculateConcreteOrder(sumVolumes(items), unitSystem);
  const shares = items.map(({ row, volumeM3 }) =>
    items.length > 1 ? `${row.title} ${formatAmount(volumeM3)}` : row.title,
  );
  return {
    title: 'Concrete',
    note: `${formatAmount(sumVolumes(items))} in all, ordered as one pour.`,
    lines: [
      { name: 'By truck', quantity: formatAmount(truckVolumeM3), detail: shares.join(' · ') },
      ...bags.map(({ size, count }) => ({ name: `Or ${size} bags`, quantity: `× ${count}` })),
    ],
  };
}

function createBulkTotal(name: string, amount: string): OrderTotal {
  return { label: name, value: amount, phrase: `${amount} of ${name.toLowerCase()}` };
}

function createCountTotal(name: string, count: number): OrderTotal {
  return {
    label: count === 1 ? name : `${name}s`,
    value: `${count}`,
    phrase: formatCount(count, name.toLowerCase()),
  };
}

function createBoardRowTotal(rowCount: number): OrderTotal {
  const total = createCountTotal('Row', rowCount);
  return { ...total, phrase: `${total.phrase} of boards` };
}

/** Sums the included sources. Sizes that display the same in `units` share a line. */
export function buildOrderList(sources: readonly MaterialSource[], units: UnitPreferences): OrderList {
  const items = sources
    .filter(({ isIncluded }) => isIncluded)
    .flatMap(({ row, materials }) => materials.map((material) => ({ ...material, row })));
  const timber = items.filter((item) => item.type === 'timber');
  const sheets = items.filter((item) => item.type === 'sheet');
  const allBoards = items.filter((item) => item.type === 'board');
  const boardRows = allBoards.filter(({ row }) => isCountedInRows(row));
  const boards = allBoards.filter(({ row }) => !isCountedInRows(row));
  const concrete = items.filter((item) => item.type === 'concrete');
  const totals = [
    timber.length > 0 && createBulkTotal('Timber', formatTotalLength(sumLengths(timber), units)),
    sheets.length > 0 && createCountTotal('Sheet', sumQuantities(sheets)),
    boardRows.length > 0 && createBoardRowTotal(sumQuantities(boardRows)),
    concrete.length > 0 && createBulkTotal('Concrete', formatVolume(sumVolumes(concrete), units.unitSystem)),
    boards.length > 0 && createCountTotal('Board', sumQuantities(boards)),
  ];
  const groups = [
    ...listTimberGroups(timber, units),
    sheets.length > 0 && createSheetGroup(sheets, units),
    boardRows.length > 0 && createBoardRowGroup(boardRows, units),
    boards.length > 0 && createBoardGroup(boards, units),
    concrete.length > 0 && createConcreteGroup(concrete, units),
  ];
  return {
    totals: totals.filter((total) => total !== false),
    groups: groups.filter((group) => group !== false),
  };
}
