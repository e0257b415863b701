import type { Page } from '@playwright/test';

import { expect, openEmptyApp, pressControl, test } from './support/test';

/** The player's audio element is not in the document, so it is captured when it starts. */
async function observePlayback(page: Page) {
  const element = await page.evaluateHandle(() => {
    const observed: { current?: HTMLMediaElement } = {};
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function startPlayback() {
      observed.current = this;
      return play.call(this);
    };
    return observed;
  });
  return {
    readState: () =>
      element.evaluate(({ current }) => ({
        hasAdvanced: (current?.currentTime ?? 0) > 0,
        paused: current?.paused,
        loop: current?.loop,
        volume: current?.volume,
      })),
    pauseExternally: () => element.evaluate(({ current }) => current?.pause()),
  };
}

test('a sound keeps looping after its screen closes', async ({ page }) => {
  await openEmptyApp(page, '/sounds');
  const playback = await observePlayback(page);

  await pressControl(page, 'Nature', 'switch');
  await pressControl(page, 'Back');

  await expect
    .poll(playback.readState)
    .toEqual({ hasAdvanced: true, paused: false, loop: true, volume: 0.7 });
});

test('a pause from outside the app turns the toggle off', async ({ page }) => {
  await openEmptyApp(page, '/sounds');
  const playback = await observePlayback(page);
  await pressControl(page, 'Nature', 'switch');
  await expect.poll(playback.readState).toMatchObject({ hasAdvanced: true });

  await playback.pauseExternally();

  await expect(page.getByRole('switch', { name: 'Nature' })).not.toBeChecked();
});
