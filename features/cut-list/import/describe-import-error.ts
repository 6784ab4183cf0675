import { MAX_ITEM_COUNT, MAX_NAME_LENGTH } from '@/constants/limits';
import type { InvalidRowError, PartsTableError } from '@/lib/calculators/cut-list/parse-parts-table';

const MAX_QUOTED_LENGTH = 30;

function describeRowError({ reason, line, column, text, suggestion }: InvalidRowError): string {
  const cell = `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;
  const problems: Record<InvalidRowError['reason'], string> = {
    missing_size: 'the size is empty.',
    invalid_length: `${cell} is not a length.`,
    ambiguous_length: `${cell} could be read two ways. If you mean ${suggestion}, write that.`,
    length_out_of_range: `${cell} must be over 0 and under 100 m.`,
    invalid_quantity: `${cell} is not a whole number of 1 or more.`,
    invalid_yes_no: `${cell} is not yes or no.`,
    name_too_long: `the name is over ${MAX_NAME_LENGTH} characters.`,
    duplicate_column: 'two columns have this meaning. Keep one.',
    extra_cell: `${cell} is past the last column. A decimal comma needs quotes, or semicolons between cells.`,
    invalid_quotes: 'a quotation mark is not closed.',
  };
  return `Row ${line}${column ? `, ${column}` : ''}: ${problems[reason]}`;
}

export function describeImportError(error: PartsTableError): string {
  switch (error.code) {
    case 'file_too_large':
      return 'That is over 1 MB. Import only the parts list.';
    case 'missing_header':
      return 'No column titles found. Include a row with Width and Height, or Length and Width.';
    case 'no_parts':
      return 'There are no parts under the column titles.';
    case 'too_many_items':
      return `That is more than ${MAX_ITEM_COUNT} pieces. Split the list.`;
    case 'invalid_row':
      return describeRowError(error);
  }
}
