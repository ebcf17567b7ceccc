export const carrierTasks = [];
