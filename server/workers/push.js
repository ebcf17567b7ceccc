export const pushTasks = [];
