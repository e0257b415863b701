import {
  describeDroppedMedia,
  describeFormat,
  describePace,
  suggestDeckName,
} from './describe-import';
import { parseCardText } from './parse-cards';

it.each([
  [['Spanish::Verbs'], 'export.txt', 'Verbs'],
  [['Spanish::Verbs', 'Spanish::Nouns'], 'export.txt', 'Spanish'],
  [['Spanish::Verbs', 'French::Verbs'], 'All Decks.txt', 'All Decks'],
  [[null], 'cell_biology.csv', 'cell biology'],
  [[null], 'msf:1042', 'Imported cards'],
  [[null], undefined, 'Imported cards'],
  [['𠮷'.repeat(81)], undefined, '𠮷'.repeat(80)],
])('suggests a name for the decks %j in %s', (deckNames, fileName, expectedName) => {
  expect(suggestDeckName(deckNames, fileName)).toBe(expectedName);
});

it.each([
  ['a\tb', 'Split by tab'],
  ['a = b', 'Split by “=”'],
  ['Word,Reading,Meaning\na,b,<b>c</b>', 'Split by comma · Columns 1 and 3 of 3 · HTML'],
])('describes the format of %j', (text, expectedDescription) => {
  expect(describeFormat(parseCardText(text))).toBe(expectedDescription);
});

it('counts the media that is left out', () => {
  expect(describeDroppedMedia({ imageCount: 2, soundCount: 1 })).toBe(
    'Cards hold text only, so 2 images and 1 sound will be left out.',
  );
});

it('counts a partial last day of a pace', () => {
  expect(describePace(101, 50)).toBe('50 cards today, and all 101 within 3 days.');
});
