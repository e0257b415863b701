import { findEncodingSample } from '@/lib/import/encodings';
import { ImportError, type ImportProblem } from '@/lib/import/import-error';
import { parseCardsInSteps } from '@/lib/import/parse-cards';
import { assertByteCount, readExcerpt } from '@/lib/import/read-text';
import { runStepsAsync, type TaskControls } from '@/lib/import/run-steps';
import {
  type CardSelection,
  listSourceDecks,
  selectNewCards,
  type SourceDeck,
} from '@/lib/import/select-cards';
import type { ParseOptions, ParseResult } from '@/lib/import/types';
import type { SelectedFile } from '@/services/interfaces/files';
import { listCardsWithFronts } from '@/services/storage/queries/cards';
import type { Services } from '@/services/types';

/** A file, or pasted text. */
export type ImportInput = SelectedFile | string;

export type PreviewSettings = {
  /** Only the options that the user changed; the others are detected. */
  options: ParseOptions;
  /** The existing deck whose cards count as duplicates. */
  deckId: string | null;
  /** The source decks to merge; all of them when omitted. */
  deckNames?: SourceDeck['name'][];
};

export type ImportPreview = CardSelection &
  Pick<
    ParseResult,
    'appliedOptions' | 'columns' | 'droppedMedia' | 'droppedText' | 'extraLineCount'
  > & {
    sourceDecks: SourceDeck[];
  };

export type PreviewOutcome = {
  /** Null for pasted text, which has no encoding. */
  encodingSample: Uint8Array | null;
  /** The start of the text, in which the user can find its separators. */
  excerpt: string;
} & ({ preview: ImportPreview; problem: null } | { preview: null; problem: ImportProblem });

/** The share of the progress bar that parsing takes; finding duplicates takes the rest. */
const PARSE_SHARE = 0.8;

async function readSource(source: ImportInput): Promise<Uint8Array | string> {
  if (typeof source === 'string') return source;
  assertByteCount(source.byteCount);
  return source.readBytes(0, source.byteCount);
}

/** Works out what an import would add and skip, or why it cannot run. Saves nothing. */
export async function previewImport(
  { database }: Services,
  {
    source,
    options,
    deckId,
    deckNames,
    signal,
    onProgress,
  }: PreviewSettings & TaskControls & { source: ImportInput },
): Promise<PreviewOutcome> {
  let encodingSample: Uint8Array | null = null;
  let excerpt = '';
  try {
    const content = await readSource(source);
    if (typeof content !== 'string') encodingSample = findEncodingSample(content);
    excerpt = readExcerpt(content, options.encoding);
    const result = await runStepsAsync(parseCardsInSteps(content, options), {
      signal,
      onProgress: (progress) => onProgress?.(progress * PARSE_SHARE),
    });
    const fronts = result.cards.map(({ front }) => front);
    const existingCards =
      deckId === null
        ? []
        : await database.read((connection) => listCardsWithFronts(connection, deckId, fronts));
    const selection = await runStepsAsync(selectNewCards(result, existingCards, deckNames), {
      signal,
      onProgress: (progress) => onProgress?.(PARSE_SHARE + progress * (1 - PARSE_SHARE)),
    });
    const { appliedOptions, columns, droppedMedia, droppedText, extraLineCount } = result;
    const sourceDecks = listSourceDecks(result);
    const preview = {
      ...selection,
      appliedOptions,
      columns,
      droppedMedia,
      droppedText,
      extraLineCount,
      sourceDecks,
    };
    return { encodingSample, excerpt, preview, problem: null };
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    return { encodingSample, excerpt, preview: null, problem: error.problem };
  }
}
