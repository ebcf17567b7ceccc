export const COOLING_CODES = {
  P0115: ['Coolant temperature sensor: electrical fault', 'repair', 'coolant temperature sensor'],
  P0116: [
    'Coolant temperature sensor: implausible reading',
    'repair',
    'coolant temperature sensor',
  ],
  P0117: ['Coolant temperature sensor: signal too low', 'repair', 'coolant temperature sensor'],
  P0118: ['Coolant temperature sensor: signal too high', 'repair', 'coolant temperature sensor'],
  P0119: [
    'Coolant temperature sensor: signal cuts in and out',
    'repair',
    'coolant temperature sensor',
  ],
  P0125: ['The engine stays too cold for normal fuel control', 'monitor', 'thermostat'],
  P0128: ['The engine runs cooler than the thermostat should allow', 'monitor', 'thermostat'],
  P0217: ['The engine is overheating', 'stop', 'coolant'],
  P0480: ['First cooling fan: electrical fault', 'repair', 'radiator fan'],
  P0481: ['Second cooling fan: electrical fault', 'repair', 'radiator fan'],
  P0482: ['Third cooling fan: electrical fault', 'repair', 'radiator fan'],
  P0483: ['Cooling fan: not working properly', 'repair', 'radiator fan'],
  P0526: ['Cooling fan speed sensor: electrical fault', 'repair', 'fan clutch'],
  P2560: ['The engine is low on coolant', 'stop', 'coolant'],
};
