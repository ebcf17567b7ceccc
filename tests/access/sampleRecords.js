import { randomUUID } from 'node:crypto';
import { createDefects, createGuideProgress, SINGLETON_ID } from '@haulworthy/domain';
import { buildDraft, buildInspection } from '../../dev/seed/inspectionRecords.js';
import { buildDetentionSession, buildJob, SAMPLE_COST_SHEET } from '../../dev/seed/jobRecords.js';
import { subtractHours } from '../support/fleet.js';
import { buildDefectAnswer, buildRepair } from '../support/inspectionFixtures.js';

export const POSITION = { lat: 52.371942, lng: -1.263817 };

function buildInspectionRecords({ text, vehicle, photo, start, end }) {
  const signatureFileId = photo.fileId;
  const answer = buildDefectAnswer({ photos: [photo], vehicleIds: [vehicle.id], note: text });
  const inspection = buildInspection({
    at: start,
    vehicles: [vehicle],
    driverName: text,
    reportedTo: 'Workshop',
    answers: { uk_brakes_air_build_up: answer },
    position: POSITION,
    signatureFileId,
  });
  const defect = { id: randomUUID(), ...createDefects(inspection)[0] };
  const signature = { defectId: defect.id, at: end, signatureFileId };
  return {
    inspections: inspection,
    defects: defect,
    repairs: buildRepair({ ...signature, repairedAt: end, repairerName: text }),
    repairReviews: { ...signature, driverName: text },
  };
}

function buildHoursRecords({ text, start, end }) {
  const entryId = randomUUID();
  const entry = { status: 'drive', start, end, details: { location: text, note: text } };
  return {
    dutyEntries: { id: entryId, ...entry },
    dutyRevisions: { entryId, at: end, reason: text, entry },
    ruleChanges: { effectiveFrom: start, ruleSet: 'eu_561', timeZone: 'Europe/London' },
    openingBalances: {
      id: SINGLETON_ID,
      logStart: start,
      dailyRestEnd: start,
      weeklyRestEnd: start,
      weeklyRestMinutes: 2700,
      days: [{ date: start.slice(0, 10), driveMinutes: 60, otherMinutes: 30 }],
    },
  };
}

function buildJobRecords({ text, photo, start, end }) {
  const job = buildJob({
    ref: text,
    pickup: text,
    brokerName: text,
    brokerMc: '900101',
    rate: '2000.00',
    currency: 'GBP',
    costSheet: SAMPLE_COST_SHEET,
    startedAt: start,
    closedAt: end,
    deliveryNotePhotos: [photo],
  });
  const session = buildDetentionSession(job, {
    ...POSITION,
    facility: text,
    arriveAt: start,
    departAt: end,
    notes: [{ at: end, text }],
    claimStatus: 'paid',
    paidOn: end.slice(0, 10),
  });
  return {
    jobs: job,
    detentionSessions: session,
    brokerRatings: { id: job.id, mc: '900101', jobCreatedAt: start, paid: false, at: end },
  };
}

function buildPersonalRecords({ text, vehicle, photo, start }) {
  const date = start.slice(0, 10);
  return {
    inspectionDrafts: buildDraft({ vehicles: [vehicle], startedAt: start, driverName: text }),
    dutyLocations: { entryId: randomUUID(), at: start, location: text },
    dailySheets: {
      date,
      signedAt: start,
      driverName: text,
      miles: 120,
      vehicleNumbers: vehicle.reg,
      carrier: text,
      officeAddress: text,
      signatureFileId: photo.fileId,
    },
    deadlines: { type: 'medical', title: text, dueDate: date, remindDays: [7] },
    documents: { type: 'other', title: text, pages: [photo] },
    guideProgress: {
      ...createGuideProgress('insurance', 'UK_EU'),
      answers: [{ code: 'goods', values: [text] }],
    },
    costProfiles: { feePct: 5, currency: 'GBP', distanceUnit: 'mi' },
    operatorLicences: { id: SINGLETON_ID, number: text, continuationDate: date },
    obdSnapshots: { vehicleId: vehicle.id, at: start, rpm: 650, codes: ['P0133'] },
  };
}

/**
 * Stores one record of every collection but settings and vehicles, dated `ageHours` ago, and
 * returns them by collection name. Each of `texts` goes into its group's fields and files.
 */
export async function pushSampleRecords(user, { texts, vehicle, ageHours }) {
  const [start, end] = [ageHours, ageHours - 3].map(subtractHours);
  async function createContext(text) {
    const fileId = await user.uploadFile(Buffer.from(text));
    return { text, vehicle, start, end, photo: { fileId, source: 'camera', at: end, ...POSITION } };
  }
  const workContext = await createContext(texts.work);
  const records = {
    ...buildInspectionRecords(await createContext(texts.defect)),
    ...buildHoursRecords(workContext),
    ...buildJobRecords(workContext),
    ...buildPersonalRecords(await createContext(texts.personal)),
  };
  for (const [name, record] of Object.entries(records)) {
    [records[name]] = await user.pushRecords(name, [record]);
  }
  return records;
}
