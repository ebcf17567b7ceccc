// A requirement is `{ id, name, vehicle, holder, forbidsDriving, dueDate, fix }`. Without `dueDate`
// it is unknown, and `missingDetail` says what to add.
import { compact, groupBy, maxBy } from 'es-toolkit';
import { getDeadlineRules, getDeadlineTitle } from '../deadlines/types.js';
import { listRoadsideDocuments } from '../documents/status.js';
import { formatDate, toPlainDate } from '../values/time.js';

const findLatest = (records) => maxBy(records, ({ dueDate }) => Date.parse(dueDate));

// A fleet's deadline is `isReadOnly`, and appears only with its vehicle.
const toDeadlineFix = ({ id, vehicleId, isReadOnly }) =>
  isReadOnly ? { kind: 'openVehicle', vehicleId } : { kind: 'openDeadline', deadlineId: id };

// GB domestic rules need no tachograph.
const isExempt = (presetCode, { ruleSet }) =>
  ruleSet === 'gb_domestic' && ['driver_card', 'tachograph_calibration'].includes(presetCode);

/**
 * Records with equal keys give dates for the same thing, and the latest date counts. A date from
 * an official register has a key of its own, so that no typed date overrides it.
 */
function getSubjectKey({ id, presetCode, vehicleId, sourceKey }, trailer) {
  if (!presetCode || sourceKey) return id;
  return trailer && vehicleId === trailer.id ? `${presetCode}/trailer` : presetCode;
}

function toDocumentRequirement({ type, vehicle, document, forbidsDriving }, trailer) {
  const { code, presetCode, label, holder } = type;
  const vehicleId = vehicle?.id;
  return {
    id: getSubjectKey({ id: code, presetCode, vehicleId }, trailer),
    name: label,
    vehicle,
    holder,
    forbidsDriving,
    dueDate: document?.expiry,
    missingDetail: document ? 'Add its expiry date.' : 'Add it to your vault.',
    fix: document
      ? { kind: document.expiry ? 'openDocument' : 'editDocument', documentId: document.id }
      : { kind: 'editDocument', type: code, vehicleId },
  };
}

function listDocumentRequirements({ settings, documents, truck, trailer, hours }, today) {
  return listRoadsideDocuments({ region: settings.region, documents, truck, trailer, today })
    .filter(({ type }) => type.roadside === 'always' || hours.rules.isInternational)
    .filter(({ type }) => !isExempt(type.presetCode, hours.rules))
    .filter(({ type, vehicle }) => type.holder !== 'vehicle' || vehicle)
    .filter(({ forbidsDriving, status }) => forbidsDriving || status === 'expired')
    .map((item) => toDocumentRequirement(item, trailer));
}

function listDeadlineRequirements({ settings, deadlines, truck, trailer, hours }) {
  const findVehicle = (vehicleId) => compact([truck, trailer]).find(({ id }) => id === vehicleId);
  return deadlines
    .filter(({ vehicleId }) => !vehicleId || findVehicle(vehicleId))
    .filter(({ presetCode }) => !isExempt(presetCode, hours.rules))
    .filter((deadline) => deadline.sourceKey || getDeadlineRules(deadline).forbidsDriving)
    .map((deadline) => ({
      id: getSubjectKey(deadline, trailer),
      name: getDeadlineTitle(deadline, settings.region),
      vehicle: findVehicle(deadline.vehicleId),
      holder: getDeadlineRules(deadline).holder,
      forbidsDriving: true,
      dueDate: deadline.dueDate,
      fix: toDeadlineFix(deadline),
    }));
}

function checkRequirement(requirement, { settings, isEmployed }, today) {
  const { id, name, vehicle, holder, forbidsDriving, dueDate, missingDetail, fix } = requirement;
  const check = { id, fix, title: vehicle ? `${name}, ${vehicle.reg}` : name };
  const isEmployerDuty = isEmployed && holder !== 'driver';
  if (!dueDate) {
    return isEmployerDuty ? undefined : { ...check, status: 'unconfirmed', detail: missingDetail };
  }
  const date = formatDate(dueDate, settings);
  if (dueDate >= today) return { ...check, status: 'legal', detail: `In date until ${date}.` };
  if (isEmployerDuty) {
    return { ...check, status: 'unconfirmed', detail: `Ran out on ${date}. Ask your employer.` };
  }
  const status = forbidsDriving ? 'failing' : 'unconfirmed';
  return { ...check, status, detail: `Ran out on ${date}.` };
}

/** `input` is the argument of `checkLegalStatus`. */
export function checkPaperwork(input) {
  const today = toPlainDate(input.now, input.settings.timeZone);
  const requirementsBySubject = groupBy(
    [...listDocumentRequirements(input, today), ...listDeadlineRequirements(input)],
    ({ id }) => id,
  );
  const requirements = Object.values(requirementsBySubject).map(
    (group) => findLatest(group.filter(({ dueDate }) => dueDate)) ?? group[0],
  );
  return compact(requirements.map((requirement) => checkRequirement(requirement, input, today)));
}
