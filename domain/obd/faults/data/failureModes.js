// The wording of each J1939 failure mode identifier (FMI). It follows the name of the SPN.
export const FAILURE_MODES = {
  0: 'far too high',
  1: 'far too low',
  2: 'reading is erratic or wrong',
  3: 'circuit voltage too high, or a short to power',
  4: 'circuit voltage too low, or a short to ground',
  5: 'too little current, or a broken circuit',
  6: 'too much current, or a short to ground',
  7: 'not responding, or out of adjustment',
  8: 'irregular signal pulses',
  9: 'messages are late or missing',
  10: 'changing too fast or too slowly',
  11: 'fault with no known cause',
  12: 'the device itself has failed',
  13: 'needs calibrating',
  14: 'see the maker’s instructions',
  15: 'slightly high',
  16: 'too high',
  17: 'slightly low',
  18: 'too low',
  19: 'bad data from another control unit',
  20: 'reading has drifted high',
  21: 'reading has drifted low',
  31: 'warning active',
};

/** The standard gives FMIs 22 to 30 no meaning. */
export const RESERVED_FAILURE_MODE = 'fault of an unlisted kind';
