import type { LengthUnit } from '@/lib/units/length-tokens';

export interface TableColumn {
  index: number;
  /** The header cell as written. */
  title: string;
  unit?: LengthUnit;
}

/** The columns of a parts table, by the part's field that each one fills. */
export interface TableHeader {
  width: TableColumn;
  height: TableColumn;
  name?: TableColumn;
  quantity?: TableColumn;
  rotate?: TableColumn;
  grain?: TableColumn;
  /** A second column with the same meaning as one above, which makes the table ambiguous. */
  duplicate?: TableColumn;
  /** Up to the last cell that has a title. */
  columnCount: number;
}

const UNITS: Record<string, LengthUnit> = {
  mm: 'mm',
  cm: 'cm',
  m: 'm',
  in: '"',
  inch: '"',
  inches: '"',
  ft: "'",
  feet: "'",
};
const UNIT_SUFFIX_PATTERN = new RegExp(`^(.+?)(?: in)? (${Object.keys(UNITS).join('|')})$`);
const MAX_TITLE_LENGTH = 40;

// Each list is in order of preference, for a table that has several such columns.
const NAME_PATTERNS = [/^(part )?name$/, /^label$/, /^parts?$/, /^description$/, /^item$/];
const QUANTITY_PATTERNS = [
  /^(quantity|qty|count|pcs|pieces|copies|no off)$/,
  /^(total |part )?(quantity|qty)( (pcs|pieces|no|required|reqd|needed|to cut))?$/,
  /^(no|number) (off|of (parts|pieces))$/,
];
const ROTATE_PATTERN = /^(can |allow )?rotat(e|ion|able)( allowed)?( y n| yes no)?$/;
const GRAIN_PATTERNS = [/^grain( direction| locked)?( y n| yes no)?$/, /^grain match( y n| yes no)?$/];

/** Splits a title such as `Length (mm)`, `length_mm` or `lengthMm` into its label and unit. */
function readTitle(title: string): { label: string; unit?: LengthUnit } {
  if (title.length > MAX_TITLE_LENGTH) return { label: '' };
  const words = title
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/(\w)['’](\w)/g, '$1$2')
    .replace(/["″”]/g, ' in')
    .replace(/['′’]/g, ' ft')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  const [, label = words, unitName = ''] = UNIT_SUFFIX_PATTERN.exec(words) ?? [];
  return { label, unit: UNITS[unitName] };
}

/** Returns undefined unless `cells` name two size columns: Length and Width, or Width and Height. */
export function readHeader(cells: readonly string[]): TableHeader | undefined {
  if (!cells.some((cell) => /width/i.test(cell))) return undefined;
  const columns = cells
    .map((title, index) => ({ index, title, ...readTitle(title) }))
    .filter(({ title }) => title !== '');
  let duplicate: TableColumn | undefined;
  const findColumn = (pattern: RegExp): TableColumn | undefined => {
    const [first, second] = columns.filter(({ label }) => pattern.test(label));
    duplicate ??= second;
    return first;
  };
  const findPreferredColumn = (patterns: RegExp[]): TableColumn | undefined => {
    const pattern = patterns.find((candidate) => columns.some(({ label }) => candidate.test(label)));
    return pattern && findColumn(pattern);
  };

  const lengthColumn = findColumn(/^(cut |part )?length$/);
  const widthColumn = findColumn(/^(cut |part )?width$/);
  // Beside Length and Width, a Height column is the thickness.
  const [width, height] = lengthColumn
    ? [lengthColumn, widthColumn]
    : [widthColumn, findColumn(/^(cut |part )?height$/)];
  if (width === undefined || height === undefined) return undefined;
  return {
    width,
    height,
    name: findPreferredColumn(NAME_PATTERNS),
    quantity: findPreferredColumn(QUANTITY_PATTERNS),
    rotate: findColumn(ROTATE_PATTERN),
    grain: findPreferredColumn(GRAIN_PATTERNS),
    duplicate,
    columnCount: columns[columns.length - 1]!.index + 1,
  };
}
