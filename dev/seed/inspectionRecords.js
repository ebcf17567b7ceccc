// Builds inspection records for seeds, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { createInspection, listChecklistItems, MINUTE_MS, toInstant } from '@haulworthy/domain';

const INSPECTION_DURATION_MS = 14 * MINUTE_MS;

/** Returns a complete draft. Each item is OK unless `answers[code]` has other fields for it. */
export const buildDraft = ({ region = 'UK_EU', vehicles, startedAt, answers = {}, ...fields }) => ({
  region,
  kind: 'pre',
  createdAt: startedAt,
  startedAt,
  vehicleIds: vehicles.map(({ id }) => id),
  items: listChecklistItems(region, vehicles).map(({ code }) => ({
    code,
    result: 'ok',
    ...answers[code],
  })),
  odometerText: '120000',
  driverName: 'Sam Okafor',
  operator: 'Okafor Transport',
  ...fields,
});

/** Returns a report signed at the instant `at`. Other options go to `buildDraft`. */
export function buildInspection({ at, position, signatureFileId = randomUUID(), ...options }) {
  const startedAt = toInstant(Date.parse(at) - INSPECTION_DURATION_MS);
  return createInspection({
    id: randomUUID(),
    draft: buildDraft({ startedAt, ...options }),
    vehicles: options.vehicles,
    position,
    signatureFileId,
    now: at,
  });
}
