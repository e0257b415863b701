import { screen } from '@testing-library/react-native';

import { createTestServices } from '@/tests/support/create-test-services';
import { enterText, pressControl, renderApp, resumeAppAt } from '@/tests/support/render-app';

test('acceptance 7: the climber is at 0 on the first day, and halfway after 5 of 10 days', async () => {
  await renderApp(await createTestServices({ now: '2027-02-01T10:00' }), '/goals');
  await pressControl('New exam');
  await enterText('Name', 'Chemistry final');
  await pressControl('Choose a date');
  await pressControl('Thursday 11 February 2027', 'radio');
  await pressControl('Save exam');
  expect(screen.getByLabelText('The climber is 0% of the way to the summit')).toBeOnTheScreen();

  await resumeAppAt('2027-02-06T10:00');

  expect(screen.getByLabelText('The climber is 50% of the way to the summit')).toBeOnTheScreen();
});
