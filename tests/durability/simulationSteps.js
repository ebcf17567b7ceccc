// A step is `(phone, random, save)`. `save` is `records.save`, and logs each confirmed save.
import { DAY_MS, MINUTE_MS, toInstant } from '@haulworthy/domain';
import { createDocument, createJob } from './fixtures.js';

const NETWORK_FAULTS = ['dropRequest', 'dropResponse', 'repeatRequest', 'signInPage'];

const offsetNow = (phone, offsetMs) =>
  toInstant(Date.parse(phone.adapters.clock.getNow()) + offsetMs);

/** Returns a step that saves `getFields(record, phone, random)` over a random existing record. */
const createEditStep = (collectionName, getFields) => async (phone, random, save) => {
  const record = random.pickItem(await phone.records.loadRange(collectionName));
  const fields = record && (await getFields(record, phone, random));
  if (fields) await save(collectionName, { ...record, ...fields });
};

const addDocument = async (phone, _random, save) =>
  save('documents', await createDocument(phone, 'first photo'));

const addJob = (phone, random, save) =>
  save('jobs', createJob(offsetNow(phone, -random.pickInteger(400) * DAY_MS)));

const startDrive = (phone, _random, save) =>
  save('dutyEntries', { status: 'drive', start: offsetNow(phone, 0) });

const endDrive = createEditStep('dutyEntries', ({ start, end }, _phone, random) =>
  end ? undefined : { end: toInstant(Date.parse(start) + random.pickInteger(300) * MINUTE_MS) },
);

const skewClock = (phone, random) =>
  phone.adapters.clock.setNow(offsetNow(phone, (random.pickInteger(2880) - 1440) * MINUTE_MS));

const syncCleanly = (phone) => phone.sync.run();

async function syncWithFault(phone, random) {
  const uploadFault = random.pickItem(['cutUpload', 'dropResponse']);
  const recordFault = random.pickItem([undefined, undefined, ...NETWORK_FAULTS]);
  phone.proxy.getFault = ({ method }) => (method === 'PUT' ? uploadFault : recordFault);
  await phone.sync.run();
  phone.proxy.getFault = () => undefined;
}

async function restartDuringSync(phone) {
  const requestArrival = new Promise((resolve) => {
    phone.proxy.getFault = () => resolve();
  });
  phone.sync.run();
  await requestArrival;
  await phone.restart();
}

const editJob = createEditStep('jobs', (_job, _phone, random) => ({
  ref: `L${random.pickInteger(1e6)}`,
}));

const editDuringSync = (phone, random, save) =>
  Promise.all([phone.sync.run(), editJob(phone, random, save)]);

export const STEPS = [
  addDocument,
  addJob,
  startDrive,
  endDrive,
  editJob,
  createEditStep('documents', (_document, _phone, random) => ({
    title: `D${random.pickInteger(1e6)}`,
  })),
  createEditStep('documents', (_document, phone) => createDocument(phone, 'replaced photo')),
  createEditStep('jobs', () => ({ deleted: true })),
  skewClock,
  syncCleanly,
  syncWithFault,
  syncWithFault,
  editDuringSync,
  restartDuringSync,
];
