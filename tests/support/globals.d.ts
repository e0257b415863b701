/** Sets the process time zone until the current test ends. Available in `*.test.ts` files. */
declare function setTimeZone(timeZone: string): void;
