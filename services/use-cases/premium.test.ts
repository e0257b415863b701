import { DAY_MS } from '@/lib/time/units';
import { unavailableBilling } from '@/services/device/unavailable-billing';
import { readEntitlement, readIsPremium } from '@/services/storage/queries/entitlement';
import { createTestServices, type TestServices } from '@/tests/support/create-test-services';

import { purchasePremium, refreshEntitlement, restorePurchases } from './premium';

const MONTHLY_EXPIRY = Date.parse('2027-03-03T10:00');

function getIsPremium({ database, clock }: TestServices) {
  return database.read((connection) => readIsPremium(connection, clock.now()));
}

afterEach(() => jest.useRealTimers());

test('a purchase stores the entitlement with the time of the check', async () => {
  const services = await createTestServices();

  await purchasePremium(services, 'premium_monthly');

  expect(await services.database.read(readEntitlement)).toEqual({
    premium: true,
    productId: 'premium_monthly',
    expiresAt: MONTHLY_EXPIRY,
    lastCheckedAt: Date.parse('2027-02-01T10:00'),
  });
});

test.each([
  ['refuse', 'refused'],
  ['cancel', 'cancelled'],
  ['offline', 'offline'],
] as const)('in %s mode a purchase rejects with %s and stores nothing', async (mode, code) => {
  const services = await createTestServices();
  services.billing.setMode(mode);

  await expect(purchasePremium(services, 'premium_monthly')).rejects.toMatchObject({ code });
  expect(await services.database.read(readEntitlement)).toBeNull();
});

test('a purchase that awaits approval stores nothing', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.billing, 'purchase')
    .mockResolvedValue({ premium: false, productId: 'premium_monthly', expiresAt: null });

  await purchasePremium(services, 'premium_monthly');

  expect(await services.database.read(readEntitlement)).toBeNull();
});

describe('a purchase that completes after the 30-second timeout', () => {
  async function purchaseSlowly() {
    const services = await createTestServices();
    jest.useFakeTimers();
    services.billing.setMode('slow');
    const rejection = expect(purchasePremium(services, 'premium_monthly')).rejects.toMatchObject({
      code: 'timeout',
    });
    await jest.advanceTimersByTimeAsync(60_000);
    await rejection;
    services.billing.setMode('grant');
    return services;
  }

  test('grants nothing then', async () => {
    expect(await getIsPremium(await purchaseSlowly())).toBe(false);
  });

  test.each([refreshEntitlement, restorePurchases])('is found by %p', async (queryStore) => {
    const services = await purchaseSlowly();

    await queryStore(services);

    expect(await getIsPremium(services)).toBe(true);
  });
});

test('a successful check ends Premium at its expiry, with no grace period', async () => {
  const services = await createTestServices();
  await purchasePremium(services, 'premium_monthly');
  services.clock.setTime(MONTHLY_EXPIRY);

  await refreshEntitlement(services);

  expect(await getIsPremium(services)).toBe(false);
});

test('a successful check keeps Premium that the store confirms after its expiry', async () => {
  const services = await createTestServices();
  jest
    .spyOn(services.billing, 'getEntitlement')
    .mockResolvedValue({ premium: true, productId: 'premium_monthly', expiresAt: MONTHLY_EXPIRY });
  services.clock.setTime(MONTHLY_EXPIRY + 10 * DAY_MS);

  await refreshEntitlement(services);

  expect(await getIsPremium(services)).toBe(true);
});

test.each([
  [3 * DAY_MS - 1, true],
  [3 * DAY_MS, false],
])('while checks fail, %i ms after expiry Premium is %s', async (elapsedMs, expected) => {
  const services = await createTestServices();
  await purchasePremium(services, 'premium_monthly');
  services.billing.setMode('offline');
  services.clock.setTime(MONTHLY_EXPIRY + elapsedMs);

  await refreshEntitlement(services);

  expect(await getIsPremium(services)).toBe(expected);
});

test('a check that was answered before a purchase does not revoke it', async () => {
  const services = await createTestServices();
  jest.spyOn(services.billing, 'getEntitlement').mockImplementation(async () => {
    await purchasePremium(services, 'premium_monthly');
    return { premium: false, productId: null, expiresAt: null };
  });

  await refreshEntitlement(services);

  expect(await getIsPremium(services)).toBe(true);
});

test('the release billing rejects a purchase as unavailable', async () => {
  const services = { ...(await createTestServices()), billing: unavailableBilling };

  await expect(purchasePremium(services, 'premium_yearly')).rejects.toMatchObject({
    code: 'unavailable',
  });
});
