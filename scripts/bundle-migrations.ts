// Collects the generated SQL migrations into one JSON module, since the app cannot read .sql files.
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { writeFileSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = 'services/storage/migrations';

const statementsByMigration = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  (migration) => migration.sql.map((statement) => statement.trim()),
);

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/statements.json`,
  `${JSON.stringify(statementsByMigration, null, 2)}\n`,
);
