import type { CardSides } from '@/lib/cards/card';

export type SkipReason =
  | 'header_row'
  | 'title_row'
  | 'blank_row'
  | 'comment'
  | `${'empty' | 'media_only' | 'too_long'}_${keyof CardSides}`
  | 'too_many_tags'
  | 'duplicate_in_deck'
  | 'duplicate_in_file';

/** `line` is the 1-based physical line on which the row starts. */
export type SkippedRow = { line: number; reason: SkipReason };

/** An omitted option is detected. Columns are 1-based. */
export type ParseOptions = {
  /** A WHATWG encoding label; a byte order mark overrides it. */
  encoding?: string;
  /** Both separators accept `\t` and `\n` typed with a backslash. */
  separator?: string;
  rowSeparator?: string;
  /** Whether double quotes delimit fields, as in CSV, or are card text. */
  hasQuoting?: boolean;
  frontColumn?: number;
  backColumn?: number;
  hasHeaderRow?: boolean;
  isHtml?: boolean;
  /** Whether a line without a separator continues the card above it. False by default. */
  joinsExtraLines?: boolean;
};

export type Dialect = Required<Pick<ParseOptions, 'separator' | 'rowSeparator' | 'hasQuoting'>>;

/** `index` counts every row, blank ones included; several rows can share a `line`. */
export type Row = { index: number; line: number; cells: string[]; isComment: boolean };

/** `progress` is the fraction of the text that has been read, from 0 to 1. */
export type RowBatch = { rows: Row[]; progress: number };

/** `name` comes from the header; `sample` is the first non-empty value, shortened. */
export type ColumnPreview = { name: string | null; sample: string };

export type MediaCounts = { imageCount: number; soundCount: number };

/** The rows with text in unused columns; `line` and `excerpt` describe the first of them. */
type DroppedText = { rowCount: number; line: number; excerpt: string };

export type ParseResult = {
  cards: CardSides[];
  /** Parallel to `cards`. */
  cardLines: number[];
  /** Parallel to `cards`; null where the source names no deck. */
  cardDeckNames: (string | null)[];
  skippedRows: SkippedRow[];
  /** The start of each skipped row's text; parallel to `skippedRows`. */
  skippedRowExcerpts: string[];
  /** Lines without a separator that follow a card, which `joinsExtraLines` would join to it. */
  extraLineCount: number;
  /** The given options, completed with the detected ones. */
  appliedOptions: Required<ParseOptions>;
  /** Every column of the source; index 0 is column 1. */
  columns: ColumnPreview[];
  /** Media references removed from the rows that produced cards. */
  droppedMedia: MediaCounts;
  /** Null when the rows that produced cards have no other text. */
  droppedText: DroppedText | null;
};
