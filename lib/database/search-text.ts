/** Characters that Unicode does not decompose into a base letter and an accent. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/**
 * Removes case, accents and repeated whitespace. Apply it to a query before matching the query
 * against a `searchText` column.
 */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character)
    .replace(/\s+/g, ' ')
    .trim();
}
