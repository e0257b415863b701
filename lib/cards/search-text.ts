const NON_ASCII_PATTERN = /[^\0-\x7F]/;

// Marks that writers may omit. Marks that make a different letter or symbol stay: kana voicing,
// Indic and Thai vowels, and U+0338, the stroke of "≠".
const OPTIONAL_MARK_RANGES = [
  '\u0300-\u0337\u0339-\u036F\u1AB0-\u1AFF\u1DC0-\u1DFF', // Latin, Greek and Cyrillic accents
  '\u0591-\u05BD\u05BF\u05C1\u05C2\u05C4\u05C5\u05C7', // Hebrew points
  '\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED', // Arabic vowel marks and tatweel
  '\u0730-\u074A', // Syriac points
  '\u00AD\u200B-\u200F\uFE00-\uFE0F', // Invisible formatting characters
];
const OPTIONAL_MARK_PATTERN = new RegExp(`[${OPTIONAL_MARK_RANGES.join('')}]`, 'g');

// Lower-case characters that Unicode does not decompose, and the quotes that iOS substitutes.
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ŧ: 't',
  ı: 'i',
  ς: 'σ',
  ٱ: 'ا',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Removes case and accents, so that "É" and "e" compare equal. */
export function foldSearchText(text: string): string {
  // Hermes normalizes through a platform call, which a large import would make for every card.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(OPTIONAL_MARK_PATTERN, '')
      .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character)
      // Recomposed, so that "か" is not a substring of "が".
      .normalize('NFC')
  );
}

export function createCardSearchText(front: string, back: string): string {
  return foldSearchText(`${front}\n${back}`);
}

// Bounds the size of the SQL expression when a whole page of text is pasted.
const MAX_TERM_COUNT = 32;
// A longer word becomes several terms: SQLite rejects a pattern of more than 50,000 bytes.
const TERM_PATTERN = /[^\s\0]{1,1000}/gu;

/** The folded words of `query`. A card matches when its search text contains all of them. */
export function parseSearchTerms(query: string): string[] {
  return (foldSearchText(query).match(TERM_PATTERN) ?? []).slice(0, MAX_TERM_COUNT);
}
