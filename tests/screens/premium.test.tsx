import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/lib/time/units';
import { createTestServices } from '@/tests/support/create-test-services';
import { grantPremium } from '@/tests/support/fixtures';
import {
  advanceClock,
  getPathname,
  pressControl,
  renderApp,
  resumeAppAt,
  waitForIdle,
} from '@/tests/support/render-app';

const BUY_YEARLY = 'Buy for $19.99 a year';

describe('Paywall', () => {
  test.each([
    ['decks', 'You’ve used your 3 free decks.'],
    ['constructor', 'Study without limits.'],
  ])('for the reason "%s" it says "%s"', async (reason, expected) => {
    await renderApp(await createTestServices(), `/paywall?reason=${reason}`);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('a purchase returns to the screen that opened it, with the chosen plan', async () => {
    await renderApp(await createTestServices(), '/more');
    await pressControl(/^Free plan/);
    await pressControl(/^Monthly/, 'radio');

    await pressControl('Buy for $2.99 a month');

    expect(getPathname()).toBe('/more');
    expect(
      screen.getByRole('button', { name: 'Premium · Monthly, Valid until 3 March 2027' }),
    ).toBeOnTheScreen();
  });

  test('a double tap buys once', async () => {
    const services = await createTestServices();
    const purchaseSpy = jest.spyOn(services.billing, 'purchase');
    await renderApp(services, '/paywall');

    const buyButton = screen.getByRole('button', { name: BUY_YEARLY });
    fireEvent.press(buyButton);
    fireEvent.press(buyButton);
    await waitForIdle();

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['refuse', /declined the payment/],
    ['cancel', /Purchase cancelled/],
  ] as const)(
    'in %s mode a toast explains and the Paywall stays',
    async (mode, expectedMessage) => {
      const services = await createTestServices();
      services.billing.setMode(mode);
      await renderApp(services, '/paywall');

      await pressControl(BUY_YEARLY);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeEnabled();
    },
  );

  test('a slow store shows a spinner for 30 seconds and then an error', async () => {
    const services = await createTestServices();
    await renderApp(services, '/paywall');
    services.billing.setMode('slow');
    await pressControl(BUY_YEARLY);

    await advanceClock(29_000);
    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeBusy();

    await advanceClock(1000);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  test('Retry loads the prices once the phone is back online', async () => {
    const services = await createTestServices();
    services.billing.setMode('offline');
    await renderApp(services, '/paywall');

    services.billing.setMode('grant');
    await pressControl('Retry');

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeOnTheScreen();
  });

  test('returning to the app loads the prices once the phone is back online', async () => {
    const services = await createTestServices();
    services.billing.setMode('offline');
    await renderApp(services, '/paywall');

    services.billing.setMode('grant');
    await resumeAppAt('2027-02-01T10:01');

    expect(screen.getByRole('button', { name: BUY_YEARLY })).toBeOnTheScreen();
  });

  test('a purchase made after going offline shows "Connect to buy"', async () => {
    const services = await createTestServices();
    await renderApp(services, '/paywall');
    services.billing.setMode('offline');

    await pressControl(BUY_YEARLY);

    expect(screen.getByText('Connect to buy')).toBeOnTheScreen();
  });

  test('without store billing it says that purchases are not available', async () => {
    const services = await createTestServices();
    services.billing.setMode('unavailable');

    await renderApp(services, '/paywall');

    expect(screen.getByText('Purchases aren’t available')).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await renderApp(await createTestServices(), '/paywall');

    await pressControl('Restore purchases');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });

  test('a Premium user is offered nothing to buy', async () => {
    const services = await createTestServices();
    await grantPremium(services);

    await renderApp(services, '/paywall');

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
  });
});

describe('More', () => {
  async function renderNearExpiry(storeMode: 'grant' | 'offline') {
    const services = await createTestServices();
    await grantPremium(services);
    services.billing.setMode(storeMode);
    services.clock.setTime('2028-02-01T09:59');
    await renderApp(services, '/more');
  }

  test('Premium ends at its expiry with the app open', async () => {
    await renderNearExpiry('grant');

    await advanceClock(60_000);

    expect(screen.getByText('Premium ended on 1 February 2028')).toBeOnTheScreen();
  });

  test('offline, Premium ends 3 days after its expiry with the app open', async () => {
    await renderNearExpiry('offline');

    await advanceClock(3 * DAY_MS);
    expect(screen.getByText('Premium · Yearly')).toBeOnTheScreen();

    await advanceClock(60_000);
    expect(screen.getByText('Free plan')).toBeOnTheScreen();
  });

  test('returning to the app finds a subscription bought elsewhere', async () => {
    const services = await createTestServices();
    await renderApp(services, '/more');

    services.billing.grantSubscription();
    await resumeAppAt('2027-02-01T11:00');

    expect(screen.getByText('Premium · Yearly')).toBeOnTheScreen();
  });

  test('the answer to a check rereads only the entitlement', async () => {
    const services = await createTestServices();
    services.billing.setMode('slow');
    await renderApp(services, '/more');
    const runSpy = jest.spyOn(services.sql, 'run');

    await advanceClock(20_000);

    const tableNames = runSpy.mock.calls.flatMap(([sql]) => /from "(\w+)"/.exec(sql)?.[1] ?? []);
    expect([...new Set(tableNames)]).toEqual(['entitlement']);
  });

  test('a Premium user’s support mail carries the version and the priority flag', async () => {
    const services = await createTestServices();
    const openUrlSpy = jest.spyOn(services.links, 'openUrl');
    await grantPremium(services);
    await renderApp(services, '/more');

    await pressControl(/^Contact support/);

    expect(decodeURIComponent(String(openUrlSpy.mock.lastCall))).toMatch(
      /^mailto:.+\?subject=\[Priority\] Switchback support&body=\s+Switchback \d+\.\d+\.\d+ on (ios|android)$/,
    );
  });

  test('with no mail app, support shows the address', async () => {
    const services = await createTestServices();
    jest.spyOn(services.links, 'openUrl').mockRejectedValue(new Error('No handler for mailto'));
    await renderApp(services, '/more');

    await pressControl('Contact support');

    expect(screen.getByText(/^\S+@\S+$/)).toBeOnTheScreen();
  });

  test('the chosen theme is stored', async () => {
    const services = await createTestServices();
    await renderApp(services, '/more');

    await pressControl('Dark', 'radio');

    expect(await services.preferences.read('app')).toMatchObject({ colorScheme: 'dark' });
  });
});
