import { screen } from '@testing-library/react-native';

import type { TestServices } from './create-test-services';
import { failNextStatement } from './fixtures';
import { pressControl } from './render-app';

export async function pressControls(names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export function expectFailureMessage(message: string) {
  expect(screen.getByText(`${message} Please try again.`)).toBeOnTheScreen();
}

/** Presses `names` with the next SQL write failing, expects `message`, and presses them again. */
export async function failThenRetry(
  services: TestServices,
  names: (string | RegExp)[],
  message: string,
) {
  failNextStatement(services);
  await pressControls(names);
  expectFailureMessage(message);
  await pressControls(names);
}

export function failNextPreferenceWrite(services: TestServices) {
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));
}
