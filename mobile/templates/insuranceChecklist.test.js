import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDefaultSettings, evaluateQuestionnaire } from '@haulworthy/domain';
import { INSURANCE_GUIDES } from '../content/insurance/index.js';
import { renderInsuranceChecklist } from './insuranceChecklist.js';

const renderAnswers = (answers) =>
  renderInsuranceChecklist({
    ...evaluateQuestionnaire(INSURANCE_GUIDES.US.steps, { role: ['for_hire'], ...answers }),
    covers: [],
    checklist: [],
    tickedCodes: [],
    settings: createDefaultSettings('US'),
    today: '2027-01-07',
  }).html;

test('a typed answer stays text', () => {
  assert.match(renderAnswers({ vehicles: ['<img> Volvo'] }), /&lt;img&gt; Volvo/);
});

test('answers about personal finances are left out', () => {
  assert.doesNotMatch(renderAnswers({ has_savings: ['no'] }), /without working/);
});
