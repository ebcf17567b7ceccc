import { randomUUID } from 'node:crypto';

export const NOW = '2027-01-12T09:00:00.000Z';

export const TRACTOR = {
  id: randomUUID(),
  type: 'tractor',
  reg: 'AB12 CDE',
  heightM: 3.9,
  odometerUnit: 'km',
};
export const TRAILER = {
  id: randomUUID(),
  type: 'trailer',
  reg: 'T900',
  heightM: 4.2,
  odometerUnit: 'km',
};
export const RIGID = {
  id: randomUUID(),
  type: 'rigid',
  reg: 'RG70 XYZ',
  heightM: 3.6,
  odometerUnit: 'mi',
};

/** Returns the fields of a complete defect item. */
export const buildDefectAnswer = ({ photoFileId = randomUUID(), ...fields } = {}) => ({
  result: 'defect',
  vehicleIds: [TRACTOR.id],
  note: 'Cut in the sidewall',
  photos: [{ fileId: photoFileId, source: 'camera', at: NOW }],
  isSafeToDrive: false,
  ...fields,
});

export const buildRepair = (fields) => ({
  outcome: 'repaired',
  description: 'Fitted a new one',
  repairerName: 'Lee Mason',
  repairedAt: NOW,
  at: NOW,
  signatureFileId: randomUUID(),
  ...fields,
});
