import { File } from 'expo-file-system';

import { deviceFiles } from './files';

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

test.each([
  ['Spanish verbs.csv', 'Spanish verbs.csv'],
  ['primary:Spanish.csv', 'Spanish.csv'],
  ['msf:1042', undefined],
  ['1042', undefined],
  ['acc=1;doc=encoded=Zm9v', undefined],
])('a picked Android URI that ends in %j has the name %j', async (name, expectedName) => {
  (File.pickFileAsync as jest.Mock).mockResolvedValue({ result: { name, size: 10 } });

  const file = await deviceFiles.pickFile();

  expect(file).toMatchObject({ name: expectedName });
});
