export function addEntitlementCommands() {}
