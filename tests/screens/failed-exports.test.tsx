import { screen } from '@testing-library/react-native';

import { insertTestCard, insertTestDeck } from '@/tests/support/card-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';
import { insertSession } from '@/tests/support/fixtures';
import { pressControl, renderApp } from '@/tests/support/render-app';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['/export', ['Export everything'], /^Couldn’t export your data/],
  ['/export', [/^Sessions as CSV/], /^Couldn’t export your data/],
  ['/decks/:id', ['Deck options', 'Export deck'], /^Couldn’t export the deck/],
  ['/share', ['Share'], /^Couldn’t share the card/],
])('on %s, %p reports a failed file write and a retry shares once', async (url, names, message) => {
  const services = await createTestServices();
  const deckId = await insertTestDeck(services);
  await insertTestCard(services, deckId, 'sol');
  await insertSession(services, '2027-02-01T09:00');
  await renderApp(services, url.replace(':id', deckId));
  const shareFile = jest.spyOn(services.sharing, 'shareFile');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(services.files, 'createExportFile').mockRejectedValueOnce(new Error('disk is full'));
  jest.spyOn(services.imageCapture, 'captureView').mockRejectedValueOnce(new Error('disk is full'));
  for (const name of names) await pressControl(name);
  expect(screen.getByText(message)).toBeOnTheScreen();

  for (const name of names) await pressControl(name);

  expect(shareFile).toHaveBeenCalledTimes(1);
});
