import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDetentionSession, buildJob } from '../../dev/seed/jobRecords.js';
import { renderDetentionClaim } from './detentionClaim.js';

function renderClaim(sessionFields, { job = buildJob(), settings, vehicle } = {}) {
  const session = buildDetentionSession(job, {
    arriveAt: '2027-01-05T14:00:00.000Z',
    departAt: '2027-01-05T17:30:00.000Z',
    ...sessionFields,
  });
  const allSettings = { region: 'US', timeZone: 'America/New_York', ...settings };
  return renderDetentionClaim({ session, job, vehicle, settings: allSettings, images: {} }).html;
}

const renderText = (sessionFields) => renderClaim(sessionFields).replace(/(<[^>]+>|\s)+/g, ' ');

test('the claim prints the appointment and the arrival in the zone of the facility', () => {
  assert.match(
    renderText({ appointmentAt: '2027-01-05T15:00:00.000Z' }),
    /Times \(Central time\) Appointment Jan 5, 2027, 9:00 AM Arrived Jan 5, 2027, 8:00 AM/,
  );
});

test('a capped claim prints the charge, the cap and the amount', () => {
  assert.match(
    renderText({ maxClaimAmount: '60.00' }),
    /= \$75\.00 Agreed cap \$60\.00 Amount claimed \$60\.00/,
  );
});

test('no text that a user typed becomes markup', () => {
  const text = '<script>';
  const markup = renderClaim(
    { facility: text, correctionReason: text, notes: [{ at: '2027-01-05T15:00:00.000Z', text }] },
    {
      job: buildJob({ ref: text, brokerName: text, pickup: text, drop: text }),
      settings: { name: text, company: text },
      vehicle: { reg: text },
    },
  );
  assert.doesNotMatch(markup, /<script>/);
  assert.equal(markup.match(/&lt;script&gt;/g).length, 10);
});

test('the calculation accounts for an early arrival', () => {
  assert.match(
    renderText({ appointmentAt: '2027-01-05T15:00:00.000Z' }),
    /site 3 h 30 min Before the appointment 1 h, not charged Free time 2 h Time after free time 30 min/,
  );
});
