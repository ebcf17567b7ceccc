import { randomUUID } from 'node:crypto';
import { addDays, createPresetDeadline, planDocumentSave, toPlainDate } from '@haulworthy/domain';
import { groupBy } from 'es-toolkit';
import { readAsset } from '../../assets/index.js';

// Each row is a code, the days until it is due, and the driver's vehicle that it is for.
const PAPERWORK = {
  UK_EU: {
    documents: [
      ['driving_licence', 940],
      ['cpc_card', 512],
      ['driver_card', 1210],
      ['mot_certificate', 143, 'truck'],
      ['mot_certificate', 204, 'trailer'],
      ['motor_insurance', 19],
    ],
    deadlines: [
      ['card_download', -2],
      ['safety_inspection', 11, 'truck'],
      ['vehicle_unit_download', 47, 'truck'],
    ],
  },
  US: {
    documents: [
      ['cdl', 1105],
      ['medical_card', 26],
      ['cab_card', 174, 'truck'],
      ['annual_inspection', 88, 'truck'],
      ['annual_inspection', 131, 'trailer'],
      ['liability_insurance', 216],
    ],
    deadlines: [['ifta_return'], ['ucr'], ['form_2290', undefined, 'truck']],
  },
};

async function seedDriver(driver, now) {
  const { documents, deadlines } = PAPERWORK[driver.region];
  const today = toPlainDate(now, driver.settings.timeZone);
  const page = {
    fileId: await driver.uploadFile(readAsset('paperwork.jpg')),
    source: 'camera',
    at: now,
  };

  const documentEntries = documents.flatMap(([type, dayCount, vehicleKey]) =>
    planDocumentSave(
      {
        id: randomUUID(),
        type,
        expiry: addDays(today, dayCount),
        vehicleId: driver[vehicleKey]?.id,
        pages: [page],
      },
      [],
    ),
  );
  const deadlineEntries = deadlines.map(([presetCode, dayCount, vehicleKey]) => ({
    collectionName: 'deadlines',
    record: {
      ...createPresetDeadline(presetCode, today),
      ...(dayCount && { dueDate: addDays(today, dayCount) }),
      vehicleId: driver[vehicleKey]?.id,
    },
  }));
  const groups = groupBy([...documentEntries, ...deadlineEntries], (entry) => entry.collectionName);
  for (const [collectionName, entries] of Object.entries(groups)) {
    await driver.pushRecords(
      collectionName,
      entries.map(({ record }) => record),
    );
  }
}

export async function seedFeature({ now, ukDriver, usDriver }) {
  await Promise.all([ukDriver, usDriver].map((driver) => seedDriver(driver, now)));
}
