/** Rejects one row. Any other error ends the import. */
export class RowError extends Error {}
