export function addFuelPriceCommands() {}
