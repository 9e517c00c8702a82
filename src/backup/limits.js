export const MAX_DATA_BYTES = 100 * 1024 * 1024;
export const MAX_FILE_BYTES = 64 * 1024 * 1024;
export const MAX_ENTRY_COUNT = 500_000;
