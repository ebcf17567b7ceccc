import { compact } from 'es-toolkit';
import { REGION_TERMS } from '../accounts/regions.js';
import { getVehicleCondition } from '../inspections/defects.js';
import { findTodaysInspection, getOvernightShiftStart } from '../inspections/reports.js';
import { formatTime } from '../values/time.js';

function checkInspection(vehicle, { truck, trailer, inspections, settings, hours, now }) {
  const { region, timeZone } = settings;
  const overnightShiftStart = getOvernightShiftStart(hours.remainingTimes.shiftStart, {
    now,
    timeZone,
  });
  const findInspection = ({ id: vehicleId }) =>
    findTodaysInspection(inspections, { vehicleId, now, timeZone, overnightShiftStart });
  const id = `inspection/${vehicle.id}`;
  const inspection = findInspection(vehicle);
  if (inspection) {
    return {
      id,
      status: 'legal',
      title: `${vehicle.reg} checked today`,
      detail: `Signed at ${formatTime(inspection.at, settings)}.`,
      fix: { kind: 'openReport', inspectionId: inspection.id },
    };
  }
  // One inspection covers every vehicle that lacks one.
  const uncheckedVehicles = compact([truck, trailer]).filter((other) => !findInspection(other));
  return {
    id,
    status: 'unconfirmed',
    title: `${vehicle.reg} not checked today`,
    detail: `Do a pre-trip ${REGION_TERMS[region].inspection}.`,
    fix: { kind: 'inspect', vehicleIds: uncheckedVehicles.map((other) => other.id) },
  };
}

function checkOpenDefect({ id, itemLabel, isSafeToDrive }, { reg }) {
  const check = { id, fix: { kind: 'openDefect', defectId: id } };
  if (isSafeToDrive) {
    const detail = `${itemLabel}: assessed as safe to drive.`;
    return { ...check, status: 'legal', title: `Defect reported on ${reg}`, detail };
  }
  const detail = `${itemLabel}: needs a repair.`;
  return { ...check, status: 'failing', title: `${reg} is not safe to drive`, detail };
}

// 49 CFR 396.13: the driver signs for the repair before driving.
const checkUnreviewedRepair = ({ id, itemLabel }, { reg }) => ({
  id,
  status: 'failing',
  title: `Repair on ${reg} not reviewed`,
  detail: `${itemLabel}: sign before you drive.`,
  fix: { kind: 'openDefect', defectId: id },
});

/** `input` is the argument of `checkLegalStatus`. */
export function checkVehicle(vehicle, input) {
  const { openDefects, unreviewedDefects } = getVehicleCondition(input.defects, vehicle.id);
  return [
    checkInspection(vehicle, input),
    ...openDefects.map((defect) => checkOpenDefect(defect, vehicle)),
    ...unreviewedDefects.map((defect) => checkUnreviewedRepair(defect, vehicle)),
  ];
}
