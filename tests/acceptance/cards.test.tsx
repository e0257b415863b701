import { screen } from '@testing-library/react-native';

import { insertTestCard, insertTestDeck, readTestCard } from '@/tests/support/card-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { expirePremium, grantPremium } from '@/tests/support/fixtures';
import { getPathname, pressControl, renderApp, resumeAppAt } from '@/tests/support/render-app';

async function openReviewOfNewCard() {
  const services = await createTestServices({ now: '2027-02-01T10:00' });
  const cardId = await insertTestCard(services, await insertTestDeck(services), 'SN2');
  await renderApp(services, '/cards');
  await pressControl('Review all');
  await pressControl('Show answer');
  return { readCard: () => readTestCard(services, cardId) };
}

async function createLapsedUserWithFiveDecks() {
  const services = await createTestServices();
  await grantPremium(services);
  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    await insertTestCard(services, await insertTestDeck(services, name), `Card of ${name}`);
  }
  await expirePremium(services);
  return services;
}

test('acceptance 4: Good makes a new card due in 1 day, and a second Good in 3', async () => {
  const { readCard } = await openReviewOfNewCard();

  await pressControl('Good, 1 day');
  expect((await readCard())?.dueAt).toBe(new Date('2027-02-02T10:00').getTime());

  await resumeAppAt('2027-02-02T10:00');
  await pressControl('Show answer');
  await pressControl('Good, 3 days');
  expect((await readCard())?.dueAt).toBe(new Date('2027-02-05T10:00').getTime());
});

test('acceptance 5: Again makes the card due in 10 minutes with 1 lapse', async () => {
  const { readCard } = await openReviewOfNewCard();

  await pressControl('Again, 10 min');

  expect(await readCard()).toMatchObject({
    dueAt: new Date('2027-02-01T10:10').getTime(),
    lapses: 1,
  });
});

test('acceptance 6: New deck opens the Paywall for a free user with 3 decks', async () => {
  const services = await createTestServices();
  for (const name of ['A', 'B', 'C']) await insertTestDeck(services, name);
  await renderApp(services, '/cards');

  await pressControl('New deck');

  expect(getPathname()).toBe('/paywall');
});

test('a lapsed user with five decks can review them all', async () => {
  await renderApp(await createLapsedUserWithFiveDecks(), '/cards');

  await pressControl('Review all');

  for (const name of ['A', 'B', 'C', 'D', 'E']) {
    expect(screen.getByText(`Card of ${name}`)).toBeOnTheScreen();
    await pressControl('Show answer');
    await pressControl(/^Good/);
  }
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});

test('a lapsed user with five decks cannot add a sixth', async () => {
  await renderApp(await createLapsedUserWithFiveDecks(), '/cards');

  await pressControl('New deck');

  expect(getPathname()).toBe('/paywall');
});
