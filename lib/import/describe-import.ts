import { formatCount, formatNumber } from '@/lib/text/format-count';
import { MAX_TITLE_LENGTH } from '@/lib/text/validate-text';

import type { SourceDeck } from './select-cards';
import type { DailyPace } from './spread-due-dates';
import type { ParseResult } from './types';

export type SeparatorChoice = { value: string; label: string };

export const SIDE_SEPARATOR_CHOICES: SeparatorChoice[] = [
  { value: '\t', label: 'Tab' },
  { value: ',', label: 'Comma' },
  { value: ';', label: 'Semicolon' },
  { value: '|', label: 'Pipe' },
  { value: ' - ', label: 'Dash' },
  { value: '\n', label: 'New line' },
];

export const ROW_SEPARATOR_CHOICES: SeparatorChoice[] = [
  { value: '\n', label: 'New line' },
  { value: '\n\n', label: 'Empty line' },
  { value: ';', label: 'Semicolon' },
];

const DEFAULT_DECK_NAME = 'Imported cards';
const MAX_SHOWN_LENGTH = 32;

export function shortenExcerpt(excerpt: string): string {
  const characters = [...excerpt.replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_SHOWN_LENGTH ? '…' : '';
  return characters.slice(0, MAX_SHOWN_LENGTH).join('') + ellipsis;
}

/** "Split by comma · Columns 1 and 3 of 5 · HTML". It names the columns whenever some are left out. */
export function describeFormat({
  appliedOptions,
  columns,
}: Pick<ParseResult, 'appliedOptions' | 'columns'>): string {
  const { separator, frontColumn, backColumn, isHtml } = appliedOptions;
  const separatorLabel = SIDE_SEPARATOR_CHOICES.find(({ value }) => value === separator)?.label;
  const hasOtherColumns = columns.filter(({ sample }) => sample !== '').length > 2;
  return [
    `Split by ${separatorLabel?.toLowerCase() ?? `“${separator.trim()}”`}`,
    hasOtherColumns && `Columns ${frontColumn} and ${backColumn} of ${columns.length}`,
    isHtml && 'HTML',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Names what the imported rows lose: text in unused columns, images and sounds. */
export function describeDroppedContent({
  droppedText,
  droppedMedia: { imageCount, soundCount },
}: Pick<ParseResult, 'droppedText' | 'droppedMedia'>): string | undefined {
  const mediaCounts = [
    imageCount > 0 && formatCount(imageCount, 'image'),
    soundCount > 0 && formatCount(soundCount, 'sound'),
  ].filter(Boolean);
  const sentences = [
    droppedText &&
      `Text in other columns won’t be imported (${formatCount(droppedText.rowCount, 'row')}), such as “${shortenExcerpt(droppedText.excerpt)}” on line ${formatNumber(droppedText.line)}.`,
    mediaCounts.length > 0 &&
      `Cards hold text only, so ${mediaCounts.join(' and ')} will be left out.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

export function describePace(cardCount: number, pace: DailyPace): string {
  if (pace === 'all') return `${formatCount(cardCount, 'card')} ready to review today.`;
  const dayCount = Math.ceil(cardCount / pace);
  return `${pace} cards today, and all ${formatNumber(cardCount)} within ${formatCount(dayCount, 'day')}.`;
}

/** Anki separates the levels of a nested deck with `::`. */
export function formatSourceDeckName(name: SourceDeck['name']): string {
  return name?.replaceAll('::', ' › ') ?? 'No deck';
}

/** The deepest deck that contains all of `deckNames`, or else the file's name. */
export function suggestDeckName(deckNames: SourceDeck['name'][], fileName = ''): string {
  const paths = deckNames.map((name) => name?.split('::') ?? []);
  const commonPath = (paths[0] ?? []).filter((_, depth, firstPath) =>
    paths.every((path) => path.slice(0, depth + 1).join() === firstPath.slice(0, depth + 1).join()),
  );
  const fileTitle = fileName.replace(/\.\w{1,5}$/, '').replaceAll('_', ' ');
  const name = commonPath.at(-1)?.trim() || fileTitle.trim() || DEFAULT_DECK_NAME;
  return [...name].slice(0, MAX_TITLE_LENGTH).join('');
}
