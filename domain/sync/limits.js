export const MAX_SYNC_PAGE_SIZE = 500;
export const MAX_RECORD_LENGTH = 128 * 1024;
export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_FILE_IDS_PER_QUERY = 1000;

/** Every response of the server has this header. A reply without it came from something else. */
export const API_HEADER = 'haulworthy-api';
