import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  createPresetDeadline,
  DEADLINE_PRESETS,
  deadlineSchema,
  getMcs150DueDate,
  getNextDueDate,
} from './index.js';

const PRESETS = Object.values(DEADLINE_PRESETS).flat();

for (const [dotNumber, today, expectedDate] of [
  ['1896', '2026-03-01', '2027-06-30'],
  ['1896', '2027-06-30', '2027-06-30'],
  ['1896', '2027-07-01', '2029-06-30'],
  ['3141520', '2027-01-07', '2028-10-31'],
  ['2', '2027-01-07', '2028-02-29'],
]) {
  test(`on ${today}, the MCS-150 of USDOT ${dotNumber} is due on ${expectedDate}`, () => {
    assert.equal(getMcs150DueDate(dotNumber, today), expectedDate);
  });
}

for (const [presetCode, today, expectedDate] of [
  ['ifta_return', '2027-01-31', '2027-01-31'],
  ['ifta_return', '2027-02-01', '2027-04-30'],
  ['ucr', '2027-01-07', '2027-12-31'],
  ['form_2290', '2027-09-01', '2028-08-31'],
]) {
  test(`on ${today}, a new ${presetCode} is due on ${expectedDate}`, () => {
    assert.equal(createPresetDeadline(presetCode, today).dueDate, expectedDate);
  });
}

for (const [description, presetCode, dueDate, today, expectedDate] of [
  [
    'an early renewal keeps the anniversary',
    'motor_insurance',
    '2027-02-10',
    '2027-01-20',
    '2028-02-10',
  ],
  ['a late renewal counts from today', 'motor_insurance', '2027-01-02', '2027-01-20', '2028-01-20'],
  [
    'an early download counts from today',
    'card_download',
    '2027-01-30',
    '2027-01-20',
    '2027-02-17',
  ],
  ['a late IFTA return skips no quarter', 'ifta_return', '2027-04-30', '2027-08-15', '2027-07-31'],
  ['a first-use Form 2290 moves to August', 'form_2290', '2027-03-31', '2027-03-20', '2027-08-31'],
  ['an MCS-150 stays on the month end', 'mcs_150', '2026-02-28', '2026-04-01', '2028-02-29'],
  ['a deadline without an interval has no next date', 'cdl', '2027-02-10', '2027-01-20', undefined],
]) {
  test(description, () => {
    const deadline = { ...createPresetDeadline(presetCode, today), dueDate };
    assert.equal(getNextDueDate(deadline, today), expectedDate);
  });
}

test('renewing any repeating preset on its due date gives a valid, later deadline', () => {
  const presets = fc.constantFrom(...PRESETS.filter(({ repeatInterval }) => repeatInterval));
  const dates = fc
    .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const property = fc.property(presets, dates, ({ code }, today) => {
    const deadline = { ...createPresetDeadline(code, today), dueDate: today };
    const dueDate = getNextDueDate(deadline, today);
    return (
      dueDate > today && deadlineSchema.isValidSync({ ...deadline, dueDate }, { strict: true })
    );
  });
  fc.assert(property, { seed: 150, numRuns: 300 });
});
