// Model-written names of J1939 suspect parameters. Each file maps an SPN to
// [name, urgency rule, part]. `part` is optional, and {braces} name a key of REGION_TERMS.
import { AIR_INTAKE_SPNS } from './airIntake.js';
import { BRAKES_SPNS } from './brakes.js';
import { CAB_SPNS } from './cab.js';
import { COOLING_SPNS } from './cooling.js';
import { ELECTRICAL_SPNS } from './electrical.js';
import { ENGINE_SPNS } from './engine.js';
import { EXHAUST_SPNS } from './exhaust.js';
import { FUEL_SPNS } from './fuel.js';
import { NOX_CONTROL_SPNS } from './noxControl.js';
import { TRANSMISSION_SPNS } from './transmission.js';

export const J1939_SYSTEMS = {
  Engine: ENGINE_SPNS,
  Cooling: COOLING_SPNS,
  Fuel: FUEL_SPNS,
  'Air intake and turbo': AIR_INTAKE_SPNS,
  'Exhaust and particulate filter': EXHAUST_SPNS,
  'NOx control': NOX_CONTROL_SPNS,
  Transmission: TRANSMISSION_SPNS,
  'Brakes and wheels': BRAKES_SPNS,
  Electrical: ELECTRICAL_SPNS,
  'Cab and lights': CAB_SPNS,
};
