export const fleetTasks = [];
