import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/support/create-test-services';
import { failNextStatement, insertSubject } from '@/tests/support/fixtures';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

describe('launch', () => {
  test('a database that cannot be opened is explained, and Retry opens it whole', async () => {
    const services = await createTestServices();
    await insertSubject(services, 'Law');
    failNextStatement(services, /user_version/);
    await renderApp(services, '/subjects');
    expect(screen.getByText('Couldn’t open your study data')).toBeOnTheScreen();

    await pressControl('Retry');

    expect(screen.getByText('Law')).toBeOnTheScreen();
  });

  test('a database from a newer version asks for an update', async () => {
    const services = await createTestServices();
    services.sqlite.run('PRAGMA user_version = 999');
    jest.spyOn(console, 'error').mockImplementation(() => undefined);

    await renderApp(services);

    expect(screen.getByText('Update Switchback')).toBeOnTheScreen();
  });

  test('delivered timer and reminder notifications are dismissed, and letters are not', async () => {
    const services = await createTestServices();
    const dismissDelivered = jest.spyOn(services.notifications, 'dismissDelivered');

    await renderApp(services);

    expect(dismissDelivered.mock.calls).toEqual([['timer'], ['reminder']]);
  });

  test('the splash screen is hidden once the app has loaded', async () => {
    const services = await createTestServices();
    const hideSplashSpy = jest.spyOn(services.display, 'hideSplash');

    await renderApp(services);

    expect(hideSplashSpy).toHaveBeenCalled();
  });

  test('a slow store does not delay the first screen', async () => {
    const services = await createTestServices();
    services.billing.setMode('slow');

    await renderApp(services);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('an unknown link shows the not-found page', async () => {
    await renderApp(await createTestServices(), '/no/such/page');

    expect(screen.getByText('We can’t find that page')).toBeOnTheScreen();
  });

  test('a rendering error shows the error page', async () => {
    const services = await createTestServices();
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    jest.spyOn(services.locale, 'getFirstWeekday').mockImplementation(() => {
      throw new Error('getCalendars failed');
    });

    await renderApp(services, '/stats');

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('onboarding', () => {
  test.each(['/', '/cards'])('a first launch at %s opens onboarding', async (url) => {
    await renderApp(await createTestServices({ isOnboarded: false }), url);

    expect(getPathname()).toBe('/onboarding');
  });

  test('the first subject is selected on Focus', async () => {
    await renderApp(await createTestServices({ isOnboarded: false }));
    await pressControl('Continue');
    await enterText('Name', 'Chemistry');

    await pressControl('Start studying');

    expect(getPathname()).toBe('/');
    expect(screen.getByText('Chemistry')).toBeOnTheScreen();
  });

  test('after the subject is skipped, onboarding does not return', async () => {
    const services = await createTestServices({ isOnboarded: false });
    await renderApp(services);
    await pressControl('Continue');
    await pressControl('Skip for now');

    await renderApp(services);

    expect(getPathname()).toBe('/');
  });

  test('existing subjects skip the subject step', async () => {
    const services = await createTestServices({ isOnboarded: false });
    await insertSubject(services, 'Law');
    await renderApp(services);

    await pressControl('Continue');

    expect(getPathname()).toBe('/');
  });
});
