import { PremiumRequiredError } from '@/lib/premium/limits';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import { expirePremium, failNextStatement, grantPremium } from '@/tests/support/fixtures';

import { addWallpaper, deleteWallpaper, listWallpapers } from './wallpapers';

let services: TestServices;

function readWallpapers() {
  return services.database.read((connection) =>
    listWallpapers(connection, services.wallpaperFiles),
  );
}

beforeEach(async () => {
  services = await createTestServices();
});

test('a picked photo is stored by file name and selected', async () => {
  await addWallpaper(services);

  expect(await readWallpapers()).toMatchObject([{ id: 'id-000001', fileName: 'id-000001.jpg' }]);
  expect((await services.preferences.read('clock')).wallpaperId).toBe('id-000001');
});

test('a second free wallpaper is refused before the picker opens', async () => {
  await addWallpaper(services);
  const pickPhoto = jest.spyOn(services.photos, 'pickPhoto');

  await expect(addWallpaper(services)).rejects.toThrow(PremiumRequiredError);
  expect(pickPhoto).not.toHaveBeenCalled();
});

test('after a lapse the extra wallpapers stay and no more can be added', async () => {
  await grantPremium(services);
  await addWallpaper(services);
  await addWallpaper(services);
  await expirePremium(services);

  await expect(addWallpaper(services)).rejects.toThrow(PremiumRequiredError);
  expect(await readWallpapers()).toHaveLength(2);
});

test('a wallpaper whose file is missing does not use up the free limit', async () => {
  await addWallpaper(services);
  services.wallpaperFiles.bytesByFileName.clear();

  await addWallpaper(services);

  expect(await readWallpapers()).toMatchObject([{ id: 'id-000002' }]);
});

test('cancelling the picker stores nothing', async () => {
  jest.spyOn(services.photos, 'pickPhoto').mockResolvedValue({ status: 'cancelled' });

  expect(await addWallpaper(services)).toBe('cancelled');
  expect(await services.wallpaperFiles.listFileNames()).toEqual([]);
});

test('a failed insert leaves no file behind', async () => {
  failNextStatement(services);

  await expect(addWallpaper(services)).rejects.toThrow();
  expect(await services.wallpaperFiles.listFileNames()).toEqual([]);
});

test('deleting the selected wallpaper removes its file and clears the selection', async () => {
  await addWallpaper(services);

  await deleteWallpaper(services, { id: 'id-000001', fileName: 'id-000001.jpg', createdAt: 0 });

  expect(await services.wallpaperFiles.listFileNames()).toEqual([]);
  expect((await services.preferences.read('clock')).wallpaperId).toBeNull();
});

test('a wallpaper whose file cannot be deleted stays in the list', async () => {
  await addWallpaper(services);
  jest.spyOn(services.wallpaperFiles, 'deleteFile').mockRejectedValue(new Error('I/O error'));

  const row = { id: 'id-000001', fileName: 'id-000001.jpg', createdAt: 0 };
  await expect(deleteWallpaper(services, row)).rejects.toThrow('I/O error');
  expect(await readWallpapers()).toHaveLength(1);
});
