import { validateLetter } from './validate-letter';

const FIELDS = { title: 'Title', body: 'Body', deliveryDate: '2027-02-02' };

test.each([
  [null, 'Choose the day it arrives.'],
  ['2027-02-29', 'Choose the day it arrives.'],
  ['2027-02-01', 'Choose tomorrow or a later day.'],
  ['2027-02-02', null],
  ['2037-02-01', null],
  ['2037-02-02', 'Choose a day within 10 years.'],
])('on 2027-02-01 the delivery date %s gives the error %s', (deliveryDate, expectedError) => {
  expect(validateLetter({ ...FIELDS, deliveryDate }, '2027-02-01').deliveryDate).toBe(
    expectedError,
  );
});

test.each([
  ['title', 0, 'Give your letter a title.'],
  ['title', 80, null],
  ['title', 81, 'Keep it to 80 characters.'],
  ['body', 0, 'Write a few words to yourself.'],
  ['body', 5000, null],
  ['body', 5001, 'Keep it to 5,000 characters.'],
] as const)('a %s of %i code points gives the error %s', (field, length, expectedError) => {
  const fields = { ...FIELDS, [field]: ` ${'𠮷'.repeat(length)}\n` };

  expect(validateLetter(fields, '2027-02-01')[field]).toBe(expectedError);
});
