import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getInstantAfter, MONDAY_MORNING } from '../../../tests/support/hours.js';
import { findChangeError, findEditError } from '../../sync/changes.js';
import { getCollection } from '../../sync/collections.js';
import { MINUTE_MS } from '../../values/time.js';
import {
  getReplacedDriveMinutes,
  planEntryCorrection,
  planEntryRemoval,
  planShiftDeclaration,
} from './corrections.js';
import { formatClockDuration } from './durations.js';
import { listDutyCorrections, listEffectiveEntries, sumDutyMinutes } from './entries.js';
import { planBackdatedChange, planStatusChange, planStatusUndo } from './statusChanges.js';

const formatOffset = (instant) =>
  instant
    ? formatClockDuration((Date.parse(instant) - Date.parse(MONDAY_MORNING)) / MINUTE_MS)
    : '';
const formatEntry = ({ status, start, end }) =>
  `${status} ${formatOffset(start)}-${formatOffset(end)}`;
const createSpan = (start, end) => ({ start: getInstantAfter(start), end: getInstantAfter(end) });

/** A store that enforces what the server does. `taps` maps times to statuses. */
function createLog(taps) {
  const collections = { dutyEntries: new Map(), dutyRevisions: new Map() };
  const listRecords = (name) => [...collections[name]].map(([id, record]) => ({ id, ...record }));
  const listEntries = () =>
    listEffectiveEntries(listRecords('dutyEntries'), listRecords('dutyRevisions'));

  function applyPlan(time, plan, ...planArguments) {
    const now = getInstantAfter(time);
    const state = {
      storedEntries: listRecords('dutyEntries'),
      entries: listEntries(),
      now,
      createId: randomUUID,
    };
    for (const {
      collectionName,
      record: { id = randomUUID(), ...record },
    } of plan(state, ...planArguments)) {
      const change = { collection: collectionName, id, updatedAt: now, record };
      assert.equal(findChangeError(change), undefined);
      assert.equal(
        findEditError({ record: collections[collectionName].get(id) }, change),
        undefined,
      );
      collections[collectionName].set(id, record);
    }
  }

  for (const [time, status] of Object.entries(taps)) applyPlan(time, planStatusChange, { status });
  return {
    applyPlan,
    listEntries,
    formatEntries: () => listEntries().map(formatEntry),
    listCorrections: () =>
      listDutyCorrections(listRecords('dutyEntries'), listRecords('dutyRevisions')),
  };
}

test('a tap ends the open entry and starts the next', () => {
  assert.deepEqual(createLog({ 0: 'drive', 2: 'rest' }).formatEntries(), [
    'drive 0:00-2:00',
    'rest 2:00-',
  ]);
});

test('a tap on the current status adds nothing', () => {
  assert.deepEqual(createLog({ 0: 'drive', 2: 'drive' }).formatEntries(), ['drive 0:00-']);
});

test('an undone tap loses no driving time', () => {
  const log = createLog({ 0: 'drive', 2: 'rest' });
  log.applyPlan('2:03', planStatusUndo);
  assert.equal(
    sumDutyMinutes(log.listEntries(), { from: MONDAY_MORNING, to: getInstantAfter('3') })
      .driveMinutes,
    180,
  );
});

test('a tap cannot be undone after five minutes', () => {
  assert.throws(() => createLog({ 0: 'drive' }).applyPlan('0:06', planStatusUndo), /too late/);
});

test('a forgotten tap is backdated in one step', () => {
  const log = createLog({ 0: 'drive' });
  log.applyPlan(
    '5',
    planBackdatedChange,
    { status: 'rest', start: getInstantAfter('4') },
    'Forgot',
  );
  assert.deepEqual(log.formatEntries(), ['drive 0:00-4:00', 'rest 4:00-']);
});

test('a late tap is moved back, and the next tap still ends it', () => {
  const log = createLog({ 0: 'rest', 2: 'drive' });
  log.applyPlan(
    '3',
    planBackdatedChange,
    { status: 'drive', start: getInstantAfter('1') },
    'Forgot',
  );
  log.applyPlan('4', planStatusChange, { status: 'other' });
  assert.deepEqual(log.formatEntries(), ['rest 0:00-1:00', 'drive 1:00-4:00', 'other 4:00-']);
});

test('backdating cannot erase a whole entry', () => {
  const log = createLog({ 0: 'other', 2: 'drive' });
  const change = { status: 'rest', start: getInstantAfter('1') };
  assert.throws(
    () => log.applyPlan('5', planBackdatedChange, change, 'Forgot'),
    /before the earlier status/,
  );
});

test('an added entry splits the open entry around it', () => {
  const log = createLog({ 0: 'drive' });
  log.applyPlan('5', planEntryCorrection, { status: 'rest', ...createSpan('2', '3') }, 'Forgot');
  assert.deepEqual(log.formatEntries(), ['drive 0:00-2:00', 'rest 2:00-3:00', 'drive 3:00-']);
});

test('the driving that a correction would replace is counted beforehand', () => {
  const state = {
    entries: createLog({ 0: 'drive', 2: 'rest' }).listEntries(),
    now: getInstantAfter('5'),
  };
  assert.equal(getReplacedDriveMinutes(state, { status: 'other', ...createSpan('1:30', '3') }), 30);
});

test('an entry cannot end in the future', () => {
  const entry = { status: 'rest', ...createSpan('2', '6') };
  assert.throws(() => createLog({}).applyPlan('5', planEntryCorrection, entry, 'Forgot'), /future/);
});

test('a removed entry stays in the history', () => {
  const log = createLog({ 0: 'drive', 2: 'rest' });
  log.applyPlan('3', planEntryRemoval, log.listEntries()[0], 'Not my drive');
  const [{ before, after, reason }] = log.listCorrections();
  assert.deepEqual(
    [formatEntry(before), after, reason],
    ['drive 0:00-2:00', undefined, 'Not my drive'],
  );
});

test('of two revisions in the same instant, the later stands', () => {
  const log = createLog({ 0: 'drive' });
  log.applyPlan('1', planShiftDeclaration, MONDAY_MORNING, 'multiManning', true);
  log.applyPlan('1', planShiftDeclaration, MONDAY_MORNING, 'multiManning', false);
  assert.equal(log.listEntries()[0].details, undefined);
});

test('other work that a second phone ended later is kept', () => {
  const createEntry = (start, end) => ({ status: 'other', ...createSpan(start, end) });
  const { resolveConflict } = getCollection('dutyEntries');
  assert.deepEqual(resolveConflict(createEntry('0', '3'), createEntry('0', '1')), [
    createEntry('1', '3'),
  ]);
});
