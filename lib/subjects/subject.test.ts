import fc from 'fast-check';

import { SUBJECT_COLORS } from '@/constants/subjects';

import {
  createSubjectNameKey,
  type Subject,
  suggestSubjectColor,
  validateSubjectName,
} from './subject';

function createSubject(name: string, archived = false): Subject {
  return { id: name, name, color: SUBJECT_COLORS.Green, icon: 'book', archived };
}

test('a name of 40 characters outside the Basic Multilingual Plane is accepted', () => {
  expect(validateSubjectName('𠮷'.repeat(40), [])).toBeNull();
});

test('a name of 41 characters is refused', () => {
  expect(validateSubjectName('a'.repeat(41), [])).toBe('Keep it to 40 characters.');
});

test.each([
  ['Français', 'FRANC\u0327AIS'],
  ['Straße', 'STRASSE'],
  ['Ιστορίας', 'ΙΣΤΟΡΊΑΣ'],
  ['Law', 'Ｌａｗ '],
])('%s and %s are the same name', (existingName, newName) => {
  expect(validateSubjectName(newName, [createSubject(existingName)])).toBe(
    `You already have a subject called ${existingName}.`,
  );
});

test('an archived subject still holds its name', () => {
  expect(validateSubjectName('law', [createSubject('Law', true)])).toBe(
    'You already have an archived subject called Law.',
  );
});

test('the name key is the same for every Unicode normal form', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (name) => {
      expect(createSubjectNameKey(name.normalize('NFD'))).toBe(
        createSubjectNameKey(name.normalize('NFC')),
      );
    }),
  );
});

test('the suggested colour is one that no active subject uses', () => {
  expect(suggestSubjectColor([createSubject('Law')])).toBe(SUBJECT_COLORS.Blue);
});
