import { cards } from '@/services/storage/schema/cards';
import { insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { readRows } from '@/tests/support/fixtures';
import { holdStatements } from '@/tests/support/hold-statements';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

async function startSlowCardSave() {
  const services = await createTestServices();
  const deckId = await insertTestDeck(services);
  await renderApp(services, `/decks/${deckId}`);
  await pressControl('Add card');
  await enterText('Front', 'sol');
  await enterText('Back', 'sun');
  const releaseStatements = holdStatements(services, /insert into "cards"/);
  await pressControl('Save');
  return { services, deckId, releaseStatements };
}

test('both save buttons pressed during one write add one card', async () => {
  const { services, releaseStatements } = await startSlowCardSave();

  await pressControl('Save and add another');
  await releaseStatements();

  expect(await readRows(services, cards)).toHaveLength(1);
});

test('Discard after the save has closed the form does not close a second screen', async () => {
  const { deckId, releaseStatements } = await startSlowCardSave();
  await pressControl('Close');
  await releaseStatements();

  await pressControl('Discard');

  expect(getPathname()).toBe(`/decks/${deckId}`);
});
