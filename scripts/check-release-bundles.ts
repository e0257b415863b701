// Run after `npm run build`. Checks which modules the release bundles hold, and the Android size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const ANDROID_BYTECODE_BUDGET = 6_437_795;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e|bench|scripts)\//;

type Platform = 'ios' | 'android';

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

function getBundlePath(exportDirectory: string, platform: Platform): string {
  type ExportMetadata = { fileMetadata: Record<Platform, { bundle: string }> };
  const { fileMetadata } = readJson<ExportMetadata>(path.join(exportDirectory, 'metadata.json'));
  return path.join(exportDirectory, fileMetadata[platform].bundle);
}

function checkBytecodeSize(): void {
  const byteCount = statSync(getBundlePath('dist', 'android')).size;
  const summary = `Android bytecode: ${byteCount} bytes, budget ${ANDROID_BYTECODE_BUDGET}`;
  assert.ok(byteCount < ANDROID_BYTECODE_BUDGET, summary);
  console.info(summary);
}

// Source maps change the bytecode's size, so they come from an export of their own.
function checkModuleSources(exportDirectory: string): void {
  const exportArguments = ['-p', 'ios', '-p', 'android', '--source-maps', '--no-bytecode'];
  execFileSync('npx', ['expo', 'export', ...exportArguments, '--output-dir', exportDirectory]);

  for (const platform of ['ios', 'android'] as const) {
    const { sources } = readJson<{ sources: string[] }>(
      `${getBundlePath(exportDirectory, platform)}.map`,
    );
    // Without this, a change in the source map's path format would let the next check pass vacuously.
    assert.ok(
      sources.includes('/SwitchbackApp.tsx'),
      `The ${platform} source map lacks /SwitchbackApp.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
    console.info(`${platform}: ${sources.length} modules, none from dev/ or the tests`);
  }
}

checkBytecodeSize();
const temporaryDirectory = mkdtempSync('dist/source-maps-');
try {
  checkModuleSources(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
