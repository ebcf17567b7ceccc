import assert from 'node:assert/strict';
import { test } from 'node:test';
import { evaluateQuestionnaire, selectApplicableItems } from '@haulworthy/domain';
import { mapValues } from 'es-toolkit';
import { INSURANCE_GUIDES } from './index.js';

const US_CARRIER = { role: 'for_hire', weight: 'heavy', area: 'interstate', hazmat: 'none' };

function findCover(region, code, choices) {
  const { steps, covers } = INSURANCE_GUIDES[region];
  const { answers } = evaluateQuestionnaire(
    steps,
    mapValues(choices, (value) => [value]),
  );
  return selectApplicableItems(covers, answers).find((cover) => cover.code === code);
}

for (const [description, choices, expectedLimit] of [
  ['general freight', {}, 'At least $750,000'],
  ['a light vehicle', { weight: 'light' }, 'At least $300,000'],
  ['packaged hazmat', { hazmat: 'packaged' }, 'At least $1,000,000'],
  ['bulk oil inside one state', { hazmat: 'bulk', area: 'intrastate' }, 'At least $1,000,000'],
  ['high-hazard loads', { hazmat: 'high' }, '$5,000,000 for most such loads'],
  ['freight inside one state', { area: 'intrastate' }, 'Your state’s minimum'],
  ['a private carrier', { role: 'own_goods' }, 'Your state’s minimum'],
]) {
  test(`US liability for ${description}: ${expectedLimit}`, () => {
    assert.equal(findCover('US', 'liability', { ...US_CARRIER, ...choices }).limit, expectedLimit);
  });
}

for (const [region, code, choices, expectedNeed] of [
  ['US', 'liability', { role: 'leased' }, undefined],
  ['US', 'bobtail', { role: 'leased' }, 'contract'],
  ['US', 'household', { ...US_CARRIER, goods: 'household' }, 'law'],
  ['UK_EU', 'motor', { role: 'employed' }, undefined],
  ['UK_EU', 'employers_liability', { role: 'for_hire', has_staff: 'yes' }, 'law'],
  ['UK_EU', 'own_damage', { role: 'for_hire', is_financed: 'yes' }, 'contract'],
  ['UK_EU', 'own_damage', { role: 'for_hire', is_financed: 'no' }, 'optional'],
  ['UK_EU', 'cmr', { role: 'for_hire', area: 'abroad' }, 'contract'],
]) {
  test(`${region} ${code} for ${JSON.stringify(choices)}: ${expectedNeed ?? 'not needed'}`, () => {
    assert.equal(findCover(region, code, choices)?.need, expectedNeed);
  });
}

test('an answer to a question that no longer applies adds no cover', () => {
  assert.equal(
    findCover('UK_EU', 'employers_liability', { role: 'employed', has_staff: 'yes' }),
    undefined,
  );
});

test('every condition of a cover can be met by the questions of its region', () => {
  for (const { steps, covers } of Object.values(INSURANCE_GUIDES)) {
    const questions = steps.flatMap((step) => step.questions);
    for (const [code, values] of covers.flatMap(({ when }) => Object.entries(when))) {
      const { options } = questions.find((question) => question.code === code);
      assert.ok(
        values.some((value) => value in options),
        code,
      );
    }
  }
});
