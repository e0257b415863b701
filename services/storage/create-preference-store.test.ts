import { createTestServices } from '@/tests/support/create-test-services';

test.each(['not json', 'null', '[]', '7'])(
  'the stored value %s reads as the defaults',
  async (json) => {
    const { preferences, keyValueStorage } = await createTestServices();
    await keyValueStorage.setItem('switchback.app', json);

    expect(await preferences.read('app')).toEqual({ colorScheme: 'system', onboarded: false });
  },
);

test('one invalid field does not reset the others', async () => {
  const { preferences, keyValueStorage } = await createTestServices();
  await keyValueStorage.setItem('switchback.timer', '{"workMin":0,"shortMin":10}');

  expect(await preferences.read('timer')).toMatchObject({ workMin: 25, shortMin: 10 });
});

test('an invalid update is refused', async () => {
  const { preferences } = await createTestServices();

  await expect(preferences.update('timer', { workMin: 121 })).rejects.toThrow(
    'timer.workMin does not match its schema, received 121',
  );
});

test('overlapping updates keep each other’s fields', async () => {
  const { preferences } = await createTestServices();

  await Promise.all([
    preferences.update('timer', { workMin: 50 }),
    preferences.update('timer', { shortMin: 10 }),
  ]);

  expect(await preferences.read('timer')).toMatchObject({ workMin: 50, shortMin: 10 });
});
