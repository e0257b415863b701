import { type CardSides, MAX_CARD_SIDE_LENGTH } from '@/lib/cards/card';
import { countCharacters } from '@/lib/text/count-characters';

import { listClozeNumbers, renderCloze } from './cloze';
import { convertHtmlToText, hasTooManyTags, type SideContent } from './html';
import type { MediaCounts, SkipReason } from './types';

/** One outcome for a plain note, and one for each number of a cloze note. */
type NoteOutcomes = MediaCounts & { outcomes: (CardSides | SkipReason)[] };

type NoteFormat = { isHtml: boolean; allowsCloze: boolean };

/** Rendering takes time in proportion to this length times the count of cloze numbers. */
const MAX_CLOZE_SOURCE_LENGTH = MAX_CARD_SIDE_LENGTH * 10;
const IMAGE_OCCLUSION_PREFIX = 'image-occlusion:';

function readSide(cell: string, side: keyof CardSides, isHtml: boolean): SideContent {
  return isHtml ? convertHtmlToText(cell, side) : { text: cell, imageCount: 0, soundCount: 0 };
}

function findEmptyReason(content: SideContent, side: keyof CardSides): SkipReason | undefined {
  if (content.text !== '') return undefined;
  return content.imageCount + content.soundCount > 0 ? `media_only_${side}` : `empty_${side}`;
}

function isTooLong(text: string): boolean {
  return text.length > MAX_CARD_SIDE_LENGTH && countCharacters(text) > MAX_CARD_SIDE_LENGTH;
}

function checkLengths(card: CardSides): CardSides | SkipReason {
  if (isTooLong(card.front)) return 'too_long_front';
  return isTooLong(card.back) ? 'too_long_back' : card;
}

function buildClozeCards(note: SideContent, extraText: string): (CardSides | SkipReason)[] {
  const numbers = listClozeNumbers(note.text);
  if (numbers.length === 0) return [];
  if (note.text.length > MAX_CLOZE_SOURCE_LENGTH) return ['too_long_front'];
  const completeText = renderCloze(note.text).text;
  // Markers that never close are ordinary text.
  if (completeText === note.text) return [];
  if (completeText.startsWith(IMAGE_OCCLUSION_PREFIX)) return ['media_only_front'];

  const back = extraText ? `${completeText}\n\n${extraText}` : completeText;
  return numbers.map((number) => {
    const { text: front, hiddenText } = renderCloze(note.text, number);
    return findEmptyReason({ ...note, text: hiddenText }, 'back') ?? checkLengths({ front, back });
  });
}

/** `cells` holds the trimmed front and back cells of one row. */
export function buildCards(cells: CardSides, { isHtml, allowsCloze }: NoteFormat): NoteOutcomes {
  if (isHtml && (hasTooManyTags(cells.front) || hasTooManyTags(cells.back))) {
    return { outcomes: ['too_many_tags'], imageCount: 0, soundCount: 0 };
  }
  const front = readSide(cells.front, 'front', isHtml);
  const back = readSide(cells.back, 'back', isHtml);
  const outcomes = allowsCloze ? buildClozeCards(front, back.text) : [];
  if (outcomes.length === 0) {
    outcomes.push(
      findEmptyReason(front, 'front') ??
        findEmptyReason(back, 'back') ??
        checkLengths({ front: front.text, back: back.text }),
    );
  }
  return {
    outcomes,
    imageCount: front.imageCount + back.imageCount,
    soundCount: front.soundCount + back.soundCount,
  };
}
