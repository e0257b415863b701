import * as v from '@badrap/valita';
import { getTableName, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { SUBJECT_ICON_NAMES } from '@/constants/subjects';
import { ACHIEVEMENT_RULES } from '@/lib/achievements/achievement-rules';
import {
  COUNT_SCHEMA,
  createTextSchema,
  FLAG_SCHEMA,
  ID_SCHEMA,
  TIMESTAMP_SCHEMA,
} from '@/lib/backup/value-schemas';
import { MAX_CARD_SIDE_LENGTH } from '@/lib/cards/card';
import { MAX_INTERVAL_DAYS, MIN_EASE } from '@/lib/cards/schedule-card';
import { createCardSearchText } from '@/lib/cards/search-text';
import { MAX_BODY_LENGTH } from '@/lib/letters/validate-letter';
import { createSubjectNameKey, MAX_SUBJECT_NAME_LENGTH } from '@/lib/subjects/subject';
import { MAX_TITLE_LENGTH } from '@/lib/text/validate-text';
import { MAX_PHASE_MIN } from '@/lib/timer/countdown';
import { createEnumSchema, createRangeSchema, LOCAL_DATE_SCHEMA } from '@/lib/validation/schemas';

import { IS_LIVE_CARD, IS_LIVE_DECK } from './queries/deleted-decks';
import { achievements } from './schema/achievements';
import { cards, decks, reviewLogs } from './schema/cards';
import { exams } from './schema/exams';
import { letters } from './schema/letters';
import { sessions } from './schema/sessions';
import { subjects } from './schema/subjects';

export type BackupTable = {
  name: string;
  /** The columns that a backup holds, in the order of a row's values. */
  columnNames: string[];
  /** The columns that a restore computes from the others. */
  derivedColumnNames: string[];
  /** Selects the rows that a backup holds, if not all. */
  condition?: SQL;
  /** Validates a row of a backup and appends the values of the derived columns. */
  parseRow: (values: unknown) => unknown[];
};

type Row<Columns extends Record<string, v.Type>> = {
  [Name in keyof Columns]: v.Infer<Columns[Name]>;
};

type TableOptions<Columns extends Record<string, v.Type>> = {
  derivedColumns?: Record<string, (row: Row<Columns>) => unknown>;
  condition?: SQL;
};

function defineBackupTable<Columns extends Record<string, v.Type>>(
  table: SQLiteTable,
  columns: Columns,
  { derivedColumns = {}, condition }: TableOptions<Columns> = {},
): BackupTable {
  const columnNames = Object.keys(columns);
  const rowSchema = v.tuple(Object.values(columns) as [v.Type, ...v.Type[]]);
  const derivations = Object.values(derivedColumns);

  function parseRow(input: unknown): unknown[] {
    const values = rowSchema.parse(input);
    if (derivations.length === 0) return values;
    const row = Object.fromEntries(columnNames.map((name, index) => [name, values[index]]));
    return [...values, ...derivations.map((deriveValue) => deriveValue(row as Row<Columns>))];
  }

  const derivedColumnNames = Object.keys(derivedColumns);
  return { name: getTableName(table), columnNames, derivedColumnNames, condition, parseRow };
}

const OPTIONAL_ID_SCHEMA = ID_SCHEMA.nullable();
const TITLE_SCHEMA = createTextSchema(MAX_TITLE_LENGTH);
const SIDE_SCHEMA = createTextSchema(MAX_CARD_SIDE_LENGTH);
const WORK_MINUTES_SCHEMA = createRangeSchema(1, MAX_PHASE_MIN);
const INTERVAL_SCHEMA = createRangeSchema(0, MAX_INTERVAL_DAYS);

/** A table follows those that it references. Changing a column changes the backup format. */
export const BACKUP_TABLES: BackupTable[] = [
  defineBackupTable(
    subjects,
    {
      id: ID_SCHEMA,
      name: createTextSchema(MAX_SUBJECT_NAME_LENGTH),
      color: v.string().assert((color) => /^#[\da-f]{6}$/i.test(color)),
      icon: createEnumSchema(SUBJECT_ICON_NAMES),
      archived: FLAG_SCHEMA,
      created_at: TIMESTAMP_SCHEMA,
    },
    { derivedColumns: { name_key: ({ name }) => createSubjectNameKey(name) } },
  ),
  defineBackupTable(sessions, {
    id: ID_SCHEMA,
    subject_id: OPTIONAL_ID_SCHEMA,
    started_at: TIMESTAMP_SCHEMA,
    ended_at: TIMESTAMP_SCHEMA,
    planned_min: WORK_MINUTES_SCHEMA,
    actual_min: WORK_MINUTES_SCHEMA,
    kind: createEnumSchema(sessions.kind.enumValues),
    local_date: LOCAL_DATE_SCHEMA,
    local_hour: createRangeSchema(0, 23),
    local_minute: createRangeSchema(0, 59),
  }),
  defineBackupTable(
    decks,
    {
      id: ID_SCHEMA,
      name: TITLE_SCHEMA,
      subject_id: OPTIONAL_ID_SCHEMA,
      created_at: TIMESTAMP_SCHEMA,
    },
    { condition: IS_LIVE_DECK },
  ),
  defineBackupTable(
    cards,
    {
      id: ID_SCHEMA,
      deck_id: ID_SCHEMA,
      front: SIDE_SCHEMA,
      back: SIDE_SCHEMA,
      ease: v.number().assert((ease) => Number.isFinite(ease) && ease >= MIN_EASE),
      interval_days: INTERVAL_SCHEMA,
      reps: COUNT_SCHEMA,
      lapses: COUNT_SCHEMA,
      due_at: TIMESTAMP_SCHEMA,
      created_at: TIMESTAMP_SCHEMA,
    },
    {
      derivedColumns: { search_text: ({ front, back }) => createCardSearchText(front, back) },
      condition: IS_LIVE_CARD,
    },
  ),
  defineBackupTable(reviewLogs, {
    id: ID_SCHEMA,
    card_id: ID_SCHEMA,
    grade: createRangeSchema(0, 3),
    reviewed_at: TIMESTAMP_SCHEMA,
    new_interval: INTERVAL_SCHEMA,
  }),
  defineBackupTable(exams, {
    id: ID_SCHEMA,
    name: TITLE_SCHEMA,
    subject_id: OPTIONAL_ID_SCHEMA,
    created_at: TIMESTAMP_SCHEMA,
    exam_date: LOCAL_DATE_SCHEMA,
  }),
  defineBackupTable(letters, {
    id: ID_SCHEMA,
    title: TITLE_SCHEMA,
    body: createTextSchema(MAX_BODY_LENGTH),
    written_at: TIMESTAMP_SCHEMA,
    deliver_at: TIMESTAMP_SCHEMA,
    state: createEnumSchema(letters.state.enumValues),
  }),
  defineBackupTable(achievements, {
    id: ID_SCHEMA,
    code: createEnumSchema(ACHIEVEMENT_RULES.map(({ code }) => code)),
    earned_at: TIMESTAMP_SCHEMA,
    is_celebrated: FLAG_SCHEMA,
  }),
];
