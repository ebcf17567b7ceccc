export function addPoiCommands() {}
