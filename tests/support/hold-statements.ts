import type { TestServices } from './create-test-services';
import { waitForIdle } from './render-app';

/** Holds statements that match `pattern` until the returned function is called. */
export function holdStatements(services: TestServices, pattern: RegExp) {
  const runStatement = services.sql.run;
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  services.sql.run = async (statement, parameters) => {
    if (pattern.test(statement)) await released;
    return runStatement(statement, parameters);
  };
  return async function releaseStatements() {
    release();
    await waitForIdle();
  };
}
