import {
  describeDroppedContent,
  describeFormat,
  describePace,
  suggestDeckName,
} from './describe-import';
import { parseCards } from './parse-cards';

it.each([
  [['Spanish::Verbs'], 'export.txt', 'Verbs'],
  [['Spanish::Verbs', 'Spanish::Nouns'], 'export.txt', 'Spanish'],
  [['Spanish::Verbs', 'French::Verbs'], 'All Decks.txt', 'All Decks'],
  [[null], 'cell_biology.csv', 'cell biology'],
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
  expect(describeFormat(parseCards(text))).toBe(expectedDescription);
});

it('counts the media that is left out', () => {
  expect(describeDroppedContent(parseCards('a<img src=a>\tb<img src=b>[sound:c]'))).toBe(
    'Cards hold text only, so 2 images and 1 sound will be left out.',
  );
});

it('names the text of an unused column, also far down the file', () => {
  const result = parseCards(`${'a\tb\n'.repeat(1500)}dog\ta pet\tloyal\ncat\ta pet\taloof`);
  expect(describeDroppedContent(result)).toBe(
    'Text in other columns won’t be imported (2 rows), such as “loyal” on line 1,501.',
  );
});

it('does not count Anki metadata as left out', () => {
  expect(describeDroppedContent(parseCards('#tags column:3\na\tb\tverbs'))).toBeUndefined();
});

it('counts a partial last day of a pace', () => {
  expect(describePace(101, 50)).toBe('50 cards today, and all 101 within 3 days.');
});
