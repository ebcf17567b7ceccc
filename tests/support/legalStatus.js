// Builds the input of `checkLegalStatus`. Without options, it describes a driver who is legal.
import { randomUUID } from 'node:crypto';
import {
  addMinutes,
  checkLegalStatus,
  createDefaultSettings,
  summarizeHours,
} from '@haulworthy/domain';
import { sumBy } from 'es-toolkit';
import { buildInspection } from '../../dev/seed/inspectionRecords.js';
import { buildLog, toMinutes } from './hours.js';
import { NOW, TRACTOR, TRAILER } from './inspectionFixtures.js';

const REQUIRED_DOCUMENTS = {
  UK_EU: [
    ['driving_licence'],
    ['cpc_card'],
    ['driver_card'],
    ['motor_insurance'],
    ['mot_certificate', TRACTOR],
    ['mot_certificate', TRAILER],
  ],
  US: [
    ['cdl'],
    ['medical_card'],
    ['liability_insurance'],
    ['cab_card', TRACTOR],
    ['annual_inspection', TRACTOR],
    ['annual_inspection', TRAILER],
  ],
};

export const buildDocument = (fields) => ({ id: randomUUID(), expiry: '2028-01-01', ...fields });

/** `changes` maps a type to other fields for its documents, or to null to leave them out. */
export const buildDocuments = (changes = {}, region = 'UK_EU') =>
  REQUIRED_DOCUMENTS[region]
    .filter(([type]) => changes[type] !== null)
    .map(([type, vehicle]) => buildDocument({ type, vehicleId: vehicle?.id, ...changes[type] }));

export const buildReport = (fields) =>
  buildInspection({ at: NOW, vehicles: [TRACTOR, TRAILER], ...fields });

export const buildDefect = (fields) => ({
  id: randomUUID(),
  region: 'UK_EU',
  vehicleId: TRACTOR.id,
  itemLabel: 'Tyres',
  isSafeToDrive: false,
  ...fields,
});

/** Returns the `entries` of `steps`, of which the last is still open at NOW, and an `openingBalance`. */
export function buildOpenLog(steps) {
  const logStart = addMinutes(
    NOW,
    -sumBy(steps.split(', '), (step) => toMinutes(step.split(' ')[1])),
  );
  const entries = buildLog(steps, logStart).entries.map((entry) => ({
    ...entry,
    id: randomUUID(),
    end: entry.end === NOW ? undefined : entry.end,
  }));
  return { entries, openingBalance: { logStart, days: [] } };
}

export function buildHours(steps, { region = 'UK_EU', hasOpeningBalance = true, rules } = {}) {
  const settings = createDefaultSettings(region);
  const { entries, openingBalance } = buildOpenLog(steps);
  const ruleChange = {
    id: 'rules',
    effectiveFrom: openingBalance.logStart,
    timeZone: settings.timeZone,
    ...rules,
  };
  return summarizeHours(
    {
      entries,
      settings,
      ruleChanges: rules ? [ruleChange] : [],
      openingBalance: hasOpeningBalance ? openingBalance : undefined,
    },
    NOW,
  );
}

export const buildLegalInput = ({ region = 'UK_EU', ...fields } = {}) => ({
  settings: createDefaultSettings(region),
  now: NOW,
  truck: TRACTOR,
  trailer: TRAILER,
  inspections: [buildReport({ region })],
  defects: [],
  hours: buildHours('other 1', { region }),
  deadlines: [],
  documents: buildDocuments({}, region),
  ...fields,
});

/** Returns the checks that are not legal. */
export const listProblems = (options) =>
  checkLegalStatus(buildLegalInput(options)).checks.filter(({ status }) => status !== 'legal');
