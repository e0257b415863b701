import Papa from 'papaparse';

import type { CardText } from './types';

/** Anki's note type for a plain front and back, in which cloze markers are ordinary text. */
export const BASIC_NOTE_TYPE = 'Basic';

/** A leading space stops a spreadsheet from evaluating the side as a formula; import trims it. */
function escapeFormula(side: string): string {
  return /^[=+\-@]/.test(side) ? ` ${side}` : side;
}

/** Formats a deck as tab-separated text that Anki reads and `parseCards` restores unchanged. */
export function formatDeck(deckName: string, cards: readonly CardText[]): string {
  const rows = Papa.unparse(
    cards.map(({ front, back }) => [escapeFormula(front), escapeFormula(back)]),
    // Anki reads a row that starts with an unquoted `#` as a comment. A spreadsheet that splits at
    // commas or semicolons could start a formula in the middle of an unquoted side.
    { delimiter: '\t', newline: '\n', quotes: (side: string) => /^#|[,;]/.test(side) },
  );
  return [
    '#separator:tab',
    '#html:false',
    `#notetype:${BASIC_NOTE_TYPE}`,
    `#deck:${deckName.replace(/\s+/g, ' ')}`,
    '#columns:Front\tBack',
    ...(rows ? [rows] : []),
    '',
  ].join('\n');
}
