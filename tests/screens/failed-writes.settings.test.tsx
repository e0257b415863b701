import { screen } from '@testing-library/react-native';

import { subjects } from '@/services/storage/schema/subjects';
import { addWallpaper } from '@/services/use-cases/wallpapers';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';
import {
  expectFailureMessage,
  failNextPreferenceWrite,
  failThenRetry,
  pressControls,
} from '@/tests/support/failed-writes';
import { failNextStatement, insertSubject, readRows } from '@/tests/support/fixtures';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => jest.restoreAllMocks());

describe('a failed write is reported, and a retry', () => {
  test('saves the subject typed during onboarding', async () => {
    services = await createTestServices({ isOnboarded: false });
    await renderApp(services);
    await pressControl('Continue');
    await enterText('Name', 'Law');

    await failThenRetry(services, ['Start studying'], 'Couldn’t save the subject.');

    expect(await readRows(services, subjects)).toMatchObject([{ name: 'Law' }]);
  });

  test('finishes onboarding with one subject', async () => {
    services = await createTestServices({ isOnboarded: false });
    await renderApp(services);
    await pressControl('Continue');
    await enterText('Name', 'Law');
    failNextPreferenceWrite(services);
    await pressControl('Start studying');
    expectFailureMessage('Couldn’t save that setting.');

    await pressControl('Start studying');

    expect(screen.getByRole('button', { name: 'Subject: Law' })).toBeOnTheScreen();
  });

  test.each([
    ['row', failNextStatement],
    ['selection', failNextPreferenceWrite],
  ])('adds one wallpaper after its %s could not be stored', async (_, injectFailure) => {
    await renderApp(services, '/clock');
    injectFailure(services);
    await pressControls(['Clock options', 'Add wallpaper']);
    expectFailureMessage('Couldn’t save the wallpaper.');

    await pressControl('Add wallpaper');

    expect(screen.getByRole('radio', { name: 'Wallpaper 1' })).toBeChecked();
    expect(services.wallpaperFiles.bytesByFileName.size).toBe(1);
  });

  test('deletes a wallpaper', async () => {
    await addWallpaper(services);
    await renderApp(services, '/clock');
    await pressControl('Clock options');

    await failThenRetry(services, ['Delete wallpaper', 'Delete'], 'Couldn’t delete the wallpaper.');

    expect(services.wallpaperFiles.bytesByFileName.size).toBe(0);
  });

  test.each([
    ['/more', 'Dark', 'radio'],
    ['/timer-settings', /^Auto-start/, 'switch'],
    ['/reminder', /^Remind me to study/, 'switch'],
  ])('stores the setting that %s reverted', async (url, name, role) => {
    services.notifications.setPermission({ granted: true, canAskAgain: false });
    await renderApp(services, url);
    failNextPreferenceWrite(services);
    await pressControl(name, role);
    expectFailureMessage('Couldn’t save that setting.');
    expect(screen.getByRole(role, { name })).not.toBeChecked();

    await pressControl(name, role);

    await renderApp(services, url);
    expect(screen.getByRole(role, { name })).toBeChecked();
  });

  test('through Restore finds the purchase', async () => {
    await renderApp(services, '/paywall');
    failNextStatement(services);
    await pressControl('Buy for $19.99 a year');
    expectFailureMessage('Couldn’t finish that.');

    await pressControl('Restore purchases');

    expect(screen.getByText('Premium restored.')).toBeOnTheScreen();
  });

  test('deletes all data', async () => {
    await insertSubject(services, 'Law');
    await renderApp(services, '/delete-data');
    await enterText('Type DELETE to confirm', 'DELETE');

    await failThenRetry(services, ['Delete everything'], 'Couldn’t delete all your data.');

    expect(getPathname()).toBe('/onboarding');
  });
});
