import { findDeadlinePreset } from './presets.js';

export const DEADLINE_TYPE_LABELS = {
  UK_EU: {
    licence: 'Licence',
    medical: 'Medical',
    insurance: 'Insurance',
    MOT: 'MOT',
    registration: 'Vehicle tax',
    DOT: 'Operator licence',
    other: 'Other',
  },
  US: {
    licence: 'License',
    medical: 'Medical',
    insurance: 'Insurance',
    MOT: 'Annual inspection',
    registration: 'Registration',
    DOT: 'DOT filing',
    other: 'Other',
  },
};

// The rules of a deadline that has no preset.
const TYPE_RULES = {
  licence: { holder: 'driver', forbidsDriving: true },
  medical: { holder: 'driver', forbidsDriving: true },
  insurance: { holder: 'operator', forbidsDriving: true },
  MOT: { holder: 'vehicle', forbidsDriving: true },
  registration: { holder: 'vehicle', forbidsDriving: true },
  DOT: { holder: 'operator' },
  other: { holder: 'driver' },
};

export const DEADLINE_TYPES = Object.keys(TYPE_RULES);

export const getDeadlineTitle = ({ title, presetCode, type }, region) =>
  title ??
  findDeadlinePreset(presetCode)?.title ??
  (type === 'other' ? 'Other deadline' : DEADLINE_TYPE_LABELS[region][type]);

/** Returns whose duty a deadline is (driver, vehicle or operator), and if missing it bars driving. */
export function getDeadlineRules({ presetCode, type, vehicleId }) {
  const { holder, forbidsDriving = false } = findDeadlinePreset(presetCode) ?? TYPE_RULES[type];
  return { holder: holder === 'driver' && vehicleId ? 'vehicle' : holder, forbidsDriving };
}
