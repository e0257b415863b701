const MEGABYTE = 1024 * 1024;
const GIGABYTE = 1024 * MEGABYTE;

export const MAX_FILE_GIGABYTES = 1;
export const MAX_UNPACKED_GIGABYTES = 2;
export const MAX_FILE_BYTES = MAX_FILE_GIGABYTES * GIGABYTE;
export const MAX_UNPACKED_BYTES = MAX_UNPACKED_GIGABYTES * GIGABYTE;

/** The limit on each part that is read whole: the zip directory, a JSON entry or a wallpaper. */
export const MAX_BUFFERED_BYTES = 32 * MEGABYTE;
/** The limit on one row of a table. The longest letter needs 31 KB. */
export const MAX_LINE_BYTES = MEGABYTE / 4;
