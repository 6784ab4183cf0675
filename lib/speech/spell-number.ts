const WORDS_BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen ' +
  'seventeen eighteen nineteen'
).split(' ');
const TENS_WORDS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const SCALES = [
  { size: 1_000_000, word: 'million' },
  { size: 1_000, word: 'thousand' },
  { size: 100, word: 'hundred' },
];

/** Spells a non-negative integer: 927 gives "nine hundred and twenty-seven". */
export function spellNumber(value: number): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (scale) {
    const remainder = value % scale.size;
    const leadingWords = `${spellNumber(Math.floor(value / scale.size))} ${scale.word}`;
    if (remainder === 0) return leadingWords;
    return `${leadingWords} ${remainder < 100 ? 'and ' : ''}${spellNumber(remainder)}`;
  }
  if (value < 20) return `${WORDS_BELOW_TWENTY[value]}`;
  const tensWord = `${TENS_WORDS[Math.floor(value / 10) - 2]}`;
  return value % 10 === 0 ? tensWord : `${tensWord}-${spellNumber(value % 10)}`;
}
