/** The most that a preview's items may weigh as JSON, and so the most that a confirmation holds. */
export const MAX_ITEMS_BYTES = 16 * 1024 * 1024;
/** Leaves room for what the preview adds to each item. */
export const MAX_CONFIRM_BYTES = 1.5 * MAX_ITEMS_BYTES;

export const READER_HEAP_MB = 384;
export const READER_TIME_LIMIT_MS = 20_000;
