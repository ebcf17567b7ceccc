/** Returns what a phone saves to delete `record`. */
export const toTombstone = (record) => ({ id: record.id, deleted: true });
