const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Counts the Unicode code points of `text` after trimming. Every length limit uses this count. */
export function countCharacters(text: string): number {
  return text.trim().replace(SURROGATE_PAIR_PATTERN, '_').length;
}
