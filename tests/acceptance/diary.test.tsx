import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/support/create-test-services';
import {
  advanceClock,
  enterText,
  pressControl,
  renderApp,
  resumeAppAt,
} from '@/tests/support/render-app';

test('acceptance 8: a letter for tomorrow stays sealed today and opens the next day', async () => {
  await renderApp(await createTestServices({ now: '2027-02-01T10:00' }), '/diary');
  await pressControl('Write a letter');
  await enterText('Title', 'For tomorrow');
  await enterText('Letter', 'Keep going.');
  await pressControl('Choose a date');
  await pressControl('Tuesday 2 February 2027', 'radio');
  await pressControl('Seal letter');
  await pressControl('Seal it');

  expect(screen.getByText('Sealed until 2 February 2027')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Break the seal' })).toBeNull();
  expect(screen.queryByText('Keep going.')).toBeNull();

  await resumeAppAt('2027-02-02T10:00');
  await pressControl('Break the seal');
  await advanceClock(2000);

  expect(screen.getByText('Keep going.')).toBeOnTheScreen();
});
