import { ImageManipulator } from 'expo-image-manipulator';
import { type ImagePickerResult, launchImageLibraryAsync } from 'expo-image-picker';

import { devicePhotos } from './photos';

const mockDeletedUris: string[] = [];

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  File: jest.fn((uri: string) => ({
    bytes: async () => Uint8Array.of(0xff, 0xd8),
    delete: () => mockDeletedUris.push(uri),
  })),
}));

/** The picker reports 4000 × 3000, whatever size the photo has once it is decoded. */
function preparePhoto(width: number, height: number, uri = 'file:///cache/picked.heic') {
  const release = jest.fn();
  const saveAsync = async () => ({ uri: 'file:///cache/saved.jpg' });
  const context = {
    release,
    resize: jest.fn(),
    renderAsync: jest.fn(async () => ({ width, height, release, saveAsync })),
  };
  const result: ImagePickerResult = {
    canceled: false,
    assets: [{ uri, width: 4000, height: 3000 }],
  };
  jest.mocked(launchImageLibraryAsync).mockResolvedValue(result);
  jest.mocked(ImageManipulator).manipulate.mockReturnValue(context as never);
  mockDeletedUris.length = 0;
  return context;
}

test.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [800, 600, []],
])('a photo decoded as %i × %i is resized with %j', async (width, height, expectedCalls) => {
  const context = preparePhoto(width, height);
  await devicePhotos.pickPhoto(2000);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('the native images and both cached copies are freed', async () => {
  const context = preparePhoto(4000, 3000);

  await devicePhotos.pickPhoto(2000);

  expect(context.release).toHaveBeenCalledTimes(3);
  expect(mockDeletedUris).toEqual(['file:///cache/picked.heic', 'file:///cache/saved.jpg']);
});

test('an unreadable photo rejects and its cached copy is deleted', async () => {
  preparePhoto(0, 0).renderAsync.mockRejectedValue(new Error('Could not load the image'));

  await expect(devicePhotos.pickPhoto(2000)).rejects.toThrow('Could not load the image');
  expect(mockDeletedUris).toEqual(['file:///cache/picked.heic']);
});

test('a file outside the cache is never deleted', async () => {
  preparePhoto(4000, 3000, 'content://media/42');
  await devicePhotos.pickPhoto(2000);
  expect(mockDeletedUris).toEqual(['file:///cache/saved.jpg']);
});

test('a permission error is reported as a denial', async () => {
  const error = Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  jest.mocked(launchImageLibraryAsync).mockRejectedValue(error);
  expect(await devicePhotos.pickPhoto(2000)).toEqual({ status: 'denied' });
});
