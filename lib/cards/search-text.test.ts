import fc from 'fast-check';

import { foldSearchText, parseSearchTerms } from './search-text';

test.each([
  ['École', 'ECOLE'],
  ['e\u0301cole', 'école'],
  ['Straße', 'STRASSE'],
  ['STRAẞE', 'strasse'],
  ['ΟΔΟΣΤΡΩΜΑ', 'οδός'],
  ['οδός', 'ΟΔΟΣ'],
  ['ışık', 'ISIK'],
  ['İstanbul', 'istanbul'],
  ['كَتَبَ', 'كتب'],
  ['أحمد', 'احمد'],
  ['שָׁלוֹם', 'שלום'],
  ['Øresund', 'oresund'],
  ['Łódź', 'lodz'],
  ['Đường', 'duong'],
  ['Ёлка', 'елка'],
  ['ｶﾞｯｺｳ', 'ガッコウ'],
  ['H₂O', 'h2o'],
  ['Hückel’s rule', "huckel's"],
])('"%s" is found by "%s"', (text, query) => {
  expect(foldSearchText(text)).toContain(foldSearchText(query));
});

test.each([
  ['がっこう', 'か'],
  ['パン', 'バン'],
  ['कुल', 'कल'],
  ['केला', 'कैला'],
  ['กิน', 'กน'],
  ['한', '하'],
  ['a ≠ b', '='],
])('"%s" is not found by "%s"', (text, query) => {
  expect(foldSearchText(text)).not.toContain(foldSearchText(query));
});

test('a query splits into folded words', () => {
  expect(parseSearchTerms('  Café \n 100% ')).toEqual(['cafe', '100%']);
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(foldSearchText(text.normalize('NFD'))).toBe(foldSearchText(text.normalize('NFC')));
    }),
  );
});
