export function addLeaseCommands() {}
