import Papa from 'papaparse';

import type { CardSides } from '@/lib/cards/card';

/** Anki's note type for a plain front and back, in which cloze markers are ordinary text. */
export const BASIC_NOTE_TYPE = 'Basic';

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

/** A leading space stops a spreadsheet from evaluating the side as a formula; import trims it. */
function escapeFormula(side: string): string {
  return /^[=+\-@]/.test(side) ? ` ${side}` : side;
}

/** Anki's directives, which start an exported deck. */
export function formatDeckHeader(deckName: string): string {
  return [
    '#separator:tab',
    '#html:false',
    `#notetype:${BASIC_NOTE_TYPE}`,
    `#deck:${deckName.replace(/\s+/g, ' ')}`,
    '#columns:Front\tBack',
    '',
  ].join('\n');
}

/** Formats cards as tab-separated rows that Anki reads and `parseCards` restores unchanged. */
export function formatCardRows(cards: readonly CardSides[]): string {
  const rows = Papa.unparse(
    cards.map(({ front, back }) => [escapeFormula(front), escapeFormula(back)]),
    // Anki reads a row that starts with an unquoted `#` as a comment. A spreadsheet that splits at
    // commas or semicolons could start a formula in the middle of an unquoted side.
    { delimiter: '\t', newline: '\n', quotes: (side: string) => /^#|[,;]/.test(side) },
  );
  return rows && `${rows}\n`;
}

/** Replaces the characters that file systems reserve or that a file URI would interpret. */
export function getExportFileName(deckName: string): string {
  const characters = [...deckName.replace(/[\s\p{Cc}/\\:*?"<>|#%.[\]^`{}]+/gu, ' ')];
  return `${characters.slice(0, MAX_FILE_NAME_LENGTH).join('').trim() || 'Deck'}.txt`;
}
