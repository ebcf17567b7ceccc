export const deadlineCollections = [];
