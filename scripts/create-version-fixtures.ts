// Usage: npm run fixtures:create
// Saves the sample data as the current database and backup versions. Once a version is released,
// its files must stay as they are: they stand for the data on users' phones.
import { mkdirSync, writeFileSync } from 'node:fs';

import { loadSampleData } from '@/dev/sample-data/load-sample-data';
import { BACKUP_FORMAT_VERSION } from '@/lib/backup/backup-format';
import migrations from '@/services/storage/migrations/statements.json';
import { createBackupBytes, insertWallpaper } from '@/tests/support/backup-fixtures';
import { createTestServices } from '@/tests/support/create-test-services';

const OUTPUT_DIRECTORY = 'tests/fixtures';

async function createVersionFixtures(): Promise<void> {
  process.env.TZ = 'Europe/Berlin';
  const services = await createTestServices();
  await loadSampleData(services);
  await insertWallpaper(services, Uint8Array.of(0xff, 0xd8, 0xff, 0xd9));
  await services.preferences.update('timer', { workMin: 50 });

  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const backupBytes = await createBackupBytes(services);
  writeFileSync(`${OUTPUT_DIRECTORY}/backup-v${BACKUP_FORMAT_VERSION}.zip`, backupBytes);
  writeFileSync(
    `${OUTPUT_DIRECTORY}/database-v${migrations.length}.sqlite`,
    services.sqlite.export(),
  );
}

void createVersionFixtures();
