import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
});

test('a call is ignored while a share sheet is open', async () => {
  await Promise.all([
    deviceSharing.shareFile('file:///a.zip', 'application/zip'),
    deviceSharing.shareFile('file:///b.csv', 'text/csv'),
  ]);

  expect(jest.mocked(shareAsync).mock.calls).toEqual([
    ['file:///a.zip', { mimeType: 'application/zip' }],
  ]);
});

test('a failed share does not block the next one', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('No activity'));
  await expect(deviceSharing.shareFile('file:///a.csv', 'text/csv')).rejects.toThrow('No activity');

  await expect(deviceSharing.shareFile('file:///a.csv', 'text/csv')).resolves.toBeUndefined();
});
