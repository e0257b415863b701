import { screen } from '@testing-library/react-native';

import { createServicesWithData } from '@/tests/support/backup-fixtures';
import { openUrl } from '@/tests/support/open-url';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

const EMPTY_TEXTS_BY_URL = {
  '/subjects': /^No subjects yet/,
  '/cards': /^No decks yet/,
  '/goals': /^No exams yet/,
  '/diary': /^No letters yet/,
};

test('acceptance 12: after typing DELETE, the app returns to onboarding with empty lists', async () => {
  await renderApp(await createServicesWithData('Chemistry'), '/subjects');
  expect(screen.getByText('Chemistry')).toBeOnTheScreen();
  await openUrl('/delete-data');

  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');

  expect(getPathname()).toBe('/onboarding');
  await pressControl('Continue');
  await pressControl('Skip for now');
  for (const [url, emptyText] of Object.entries(EMPTY_TEXTS_BY_URL)) {
    await openUrl(url);
    expect(screen.getByText(emptyText)).toBeOnTheScreen();
  }
});
