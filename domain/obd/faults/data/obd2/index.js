// Model-written descriptions of generic OBD-II codes. Each file maps a code to
// [meaning, urgency, part]. `part` is optional, and {braces} name a key of REGION_TERMS.
import { AIR_INTAKE_CODES } from './airIntake.js';
import { BODY_CODES } from './body.js';
import { CHASSIS_CODES } from './chassis.js';
import { COOLING_CODES } from './cooling.js';
import { ELECTRICAL_CODES } from './electrical.js';
import { ENGINE_CODES } from './engine.js';
import { EXHAUST_CODES } from './exhaust.js';
import { FUEL_CODES } from './fuel.js';
import { NETWORK_CODES } from './network.js';
import { NOX_CONTROL_CODES } from './noxControl.js';
import { TRANSMISSION_CODES } from './transmission.js';

export const OBD2_SYSTEMS = {
  Fuel: FUEL_CODES,
  'Air intake and turbo': AIR_INTAKE_CODES,
  Engine: ENGINE_CODES,
  Cooling: COOLING_CODES,
  'Exhaust and particulate filter': EXHAUST_CODES,
  'NOx control': NOX_CONTROL_CODES,
  Transmission: TRANSMISSION_CODES,
  Electrical: ELECTRICAL_CODES,
  'Brakes and wheels': CHASSIS_CODES,
  Body: BODY_CODES,
  Network: NETWORK_CODES,
};
