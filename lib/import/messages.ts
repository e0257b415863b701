import { MAX_CARD_SIDE_LENGTH } from '@/lib/cards/card';
import { formatNumber } from '@/lib/text/format-count';

import type { BinaryKind, ImportProblem } from './import-error';
import { MAX_IMPORT_CARDS, MAX_IMPORT_MEGABYTES } from './limits';
import type { SkipReason } from './types';

type ImportErrorMessage = { title: string; body: string };

const SIDE_LIMIT = `${formatNumber(MAX_CARD_SIDE_LENGTH)} characters`;

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  header_row: 'Header row',
  title_row: 'Title',
  blank_row: 'Empty row',
  comment: 'Comment',
  empty_front: 'Empty front',
  empty_back: 'Empty back',
  media_only_front: 'Front is only an image or sound',
  media_only_back: 'Back is only an image or sound',
  too_long_front: `Front is over ${SIDE_LIMIT}`,
  too_long_back: `Back is over ${SIDE_LIMIT}`,
  too_many_tags: 'Too much HTML formatting',
  duplicate_in_deck: 'Already in the deck',
  duplicate_in_file: 'Repeats an earlier card',
};

const EXCEL_MESSAGE: ImportErrorMessage = {
  title: 'This is an Excel workbook',
  body: 'In Excel, choose File > Save As > CSV UTF-8. In Google Sheets, choose File > Download > CSV. Then pick that file.',
};

const BINARY_FILE_MESSAGES: Record<BinaryKind, ImportErrorMessage> = {
  xlsx: EXCEL_MESSAGE,
  xls: EXCEL_MESSAGE,
  numbers: {
    title: 'This is a Numbers spreadsheet',
    body: 'In Numbers, choose File > Export To > CSV, then pick that file.',
  },
  apkg: {
    title: 'This is an Anki package',
    body: 'In Anki, choose File > Export > Notes in Plain Text, then pick that file.',
  },
  pdf: {
    title: 'This is a PDF',
    body: 'Copy its text and paste it here, with one card on each line.',
  },
  other: {
    title: 'This isn’t a plain text file',
    body: 'Export it as CSV or plain text from the app that made it, or copy the cards and paste them here.',
  },
};

const SPLIT_ADVICE = 'Split it into smaller parts and import them one at a time.';

export function getImportErrorMessage(problem: ImportProblem): ImportErrorMessage {
  switch (problem.code) {
    case 'too_many_bytes':
      return {
        title: 'This is too large to import',
        body: `The limit is ${MAX_IMPORT_MEGABYTES} MB. ${SPLIT_ADVICE}`,
      };
    case 'too_many_cards':
      return {
        title: 'This has too many cards',
        body: `The limit is ${formatNumber(MAX_IMPORT_CARDS)} cards. ${SPLIT_ADVICE}`,
      };
    case 'binary_file':
      return BINARY_FILE_MESSAGES[problem.kind];
    case 'unsupported_encoding':
      return {
        title: 'This encoding can’t be read',
        body: 'Save the file again as “CSV UTF-8”, then pick that file.',
      };
    case 'wrong_encoding':
      return {
        title: 'Some letters can’t be read',
        body: `Line ${problem.line} doesn’t match the chosen text encoding. Choose the encoding for the file’s language. For Chinese, Japanese or Korean, save the file again as “CSV UTF-8”.`,
      };
    case 'link':
      return {
        title: 'This is a link',
        body: 'Switchback works offline, so it needs the cards themselves. Open the link, export or copy the cards as text, and paste that here.',
      };
    case 'unknown_separator':
      return {
        title: 'Where does each side end?',
        body: 'Choose what separates the front from the back, and one card from the next.',
      };
    case 'malformed_quotes':
      return {
        title: 'A quote mark isn’t closed properly',
        body: `Check the quote marks in the row on line ${problem.line}, or keep all quote marks as part of the cards.`,
      };
    case 'ambiguous_quotes':
      return {
        title: 'One card or several?',
        body: `A quote mark on line ${problem.line} joins several lines that look like separate cards. Choose whether quote marks group lines or are part of the cards.`,
      };
  }
}
