import type { TestServices } from './create-test-services';

/** `failure` rejects one write. `kill` rejects that write and all later ones, until `stop`. */
export type FaultKind = 'failure' | 'kill';

/** Injects a fault at the write with index `writeIndex`, across SQLite, preferences and files. */
export function injectWriteFault(services: TestServices, kind: FaultKind, writeIndex: number) {
  const { sql, keyValueStorage, wallpaperFiles, files } = services;
  let writeCount = 0;
  let isActive = true;

  function wrapWrite<Arguments extends unknown[], Result>(
    write: (...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => {
      const index = writeCount++;
      if (isActive && (kind === 'kill' ? index >= writeIndex : index === writeIndex)) {
        throw new Error(`Injected ${kind} at write ${index}`);
      }
      return write(...args);
    };
  }

  const runStatement = sql.run;
  const runWriteStatement = wrapWrite(runStatement);
  // ROLLBACK always runs, as SQLite also rolls back the open transaction of a killed process.
  sql.run = (statement, parameters) =>
    (/^(select|rollback)/i.test(statement) ? runStatement : runWriteStatement)(
      statement,
      parameters,
    );
  keyValueStorage.setItem = wrapWrite(keyValueStorage.setItem);
  keyValueStorage.multiRemove = wrapWrite(keyValueStorage.multiRemove);
  wallpaperFiles.writeFile = wrapWrite(wallpaperFiles.writeFile);
  wallpaperFiles.deleteFile = wrapWrite(wallpaperFiles.deleteFile);
  files.clearCache = wrapWrite(files.clearCache);

  return {
    /** Ends the fault and returns whether any write reached it. */
    stop: () => {
      isActive = false;
      return writeCount > writeIndex;
    },
  };
}
