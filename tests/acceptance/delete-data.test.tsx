import { screen } from '@testing-library/react-native';

import { createServicesWithData } from '@/tests/support/backup-fixtures';
import { openUrl } from '@/tests/support/open-url';
import { enterText, getPathname, pressControl, renderApp } from '@/tests/support/render-app';

test('acceptance 12: after typing DELETE, the app returns to onboarding with empty lists', async () => {
  await renderApp(await createServicesWithData('Chemistry'), '/subjects');
  expect(screen.getByText('Chemistry')).toBeOnTheScreen();
  await openUrl('/delete-data');

  await enterText('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete everything');

  expect(getPathname()).toBe('/onboarding');
  await pressControl('Continue');
  await pressControl('Skip for now');
  for (const url of ['/subjects', '/cards', '/goals', '/diary']) {
    await openUrl(url);
    expect(screen.getByText(/^No \w+ yet/)).toBeOnTheScreen();
  }
});
