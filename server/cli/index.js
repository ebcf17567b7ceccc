import { program } from 'commander';
import { addEntitlementCommands } from './entitlements.js';
import { addFuelPriceCommands } from './fuelPrices.js';
import { addLeaseCommands } from './leases.js';
import { addPoiCommands } from './pois.js';

program.name('npm run admin --').description('Operator commands. They read DATABASE_URL.');
addEntitlementCommands(program);
addFuelPriceCommands(program);
addLeaseCommands(program);
addPoiCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
