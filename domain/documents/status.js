import { orderBy } from 'es-toolkit';
import { findDeadlinePreset } from '../deadlines/presets.js';
import { getDueStatus } from '../deadlines/status.js';
import { DOCUMENT_TYPES, findDocumentType } from './types.js';

const EXPIRY_STATUSES = { overdue: 'expired', dueSoon: 'expiring', upcoming: 'valid' };

/** Returns missing, expired, expiring, valid, or undated for a type that expires but has no date. */
export function getDocumentStatus(document, today) {
  if (!document) return 'missing';
  if (document.expiry) return EXPIRY_STATUSES[getDueStatus(document.expiry, today)];
  return findDocumentType(document.type).presetCode ? 'undated' : 'valid';
}

/** Returns the document of `type` with the latest expiry whose `vehicleId` is in `vehicleIds`. */
function findLatestDocument(documents, type, vehicleIds) {
  const matches = documents.filter(
    (document) => document.type === type.code && vehicleIds.includes(document.vehicleId),
  );
  return orderBy(matches, [({ expiry = '' }) => expiry], ['desc'])[0];
}

/**
 * Lists what an officer in `region` asks for with `truck` and `trailer` (both optional), each as
 * `{ type, vehicle, document, status, forbidsDriving }`.
 */
export function listRoadsideDocuments({ region, documents, truck, trailer, today }) {
  return DOCUMENT_TYPES[region]
    .filter((type) => type.roadside)
    .flatMap((type) => {
      const forbidsDriving = Boolean(findDeadlinePreset(type.presetCode)?.forbidsDriving);
      function createItem(vehicle, vehicleIds) {
        const document = findLatestDocument(documents, type, vehicleIds);
        return {
          type,
          vehicle,
          document,
          status: getDocumentStatus(document, today),
          forbidsDriving,
        };
      }
      // A document that names no vehicle counts for the truck, never for the trailer.
      const item = createItem(type.holder === 'vehicle' ? truck : undefined, [
        undefined,
        truck?.id,
      ]);
      return type.isForTrailers && trailer ? [item, createItem(trailer, [trailer.id])] : [item];
    });
}
