import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { SUBJECT_COLORS } from '@/constants/subjects';
import { toLocalDate } from '@/lib/time/local-date';
import { MINUTE_MS } from '@/lib/time/units';
import { sessions } from '@/services/storage/schema/sessions';
import { refreshEntitlement } from '@/services/use-cases/premium';
import { saveSubject } from '@/services/use-cases/subjects';

import type { TestServices } from './create-test-services';

export function readRows<Table extends SQLiteTable>(services: TestServices, table: Table) {
  return services.database.read((connection) => connection.select().from(table)) as Promise<
    Table['$inferSelect'][]
  >;
}

export function insertSubject(services: TestServices, name: string) {
  return saveSubject(services, { name, color: SUBJECT_COLORS.Green, icon: 'flask' });
}

/** `startTime` is a local time such as `2027-02-01T10:00`. */
export async function insertSession(
  services: TestServices,
  startTime: string,
  { minutes = 25, subjectId = null as string | null } = {},
) {
  const start = new Date(startTime);
  const id = services.createId();
  await services.database.write((connection) =>
    connection.insert(sessions).values({
      id,
      subjectId,
      startedAt: start.getTime(),
      endedAt: start.getTime() + minutes * MINUTE_MS,
      plannedMin: minutes,
      actualMin: minutes,
      localDate: toLocalDate(start.getTime()),
      localHour: start.getHours(),
      localMinute: start.getMinutes(),
    }),
  );
  return id;
}

export async function grantPremium(services: TestServices) {
  services.billing.grantSubscription();
  await refreshEntitlement(services);
}

export async function expirePremium(services: TestServices) {
  services.billing.expireSubscription();
  await refreshEntitlement(services);
}

/** Makes the next statement that matches `pattern` fail, and silences the resulting error log. */
export function failNextStatement(services: TestServices, pattern = /^\s*(insert|update|delete)/i) {
  const runStatement = services.sql.run;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  services.sql.run = (statement, parameters) => {
    if (!pattern.test(statement)) return runStatement(statement, parameters);
    services.sql.run = runStatement;
    return Promise.reject(new Error('database or disk is full'));
  };
}
