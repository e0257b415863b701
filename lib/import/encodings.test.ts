import { decodeSample, findEncodingSample } from './encodings';

it.each([
  ['windows-1252', 'old,x old,x été,summer'],
  ['windows-1251', 'old,x old,x йtй,summer'],
])('shows the first letters that %s reads in its own way', (encoding, expectedText) => {
  const bytes = Buffer.from(`${'old,x\n'.repeat(100)}été,summer`, 'latin1');

  expect(decodeSample(findEncodingSample(bytes), encoding)).toBe(expectedText);
});
