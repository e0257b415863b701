import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const PREVIEW_PORT = 4173;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => path.join(directory, command)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return executablePath;
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    // PREVIEW_URL points the tests at a running `npm run dev` instead of the exported preview.
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium(), args: ['--disable-quic', '--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `serve dev/dist --single --listen tcp://127.0.0.1:${PREVIEW_PORT} --no-clipboard`,
        port: PREVIEW_PORT,
        env: { NO_UPDATE_CHECK: '1' },
      },
});
