import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planQuickStart } from '@haulworthy/domain';
import fc from 'fast-check';
import { QUICK_START_GUIDES } from './index.js';

const HGV_HOLDINGS = ['hgv_licence', 'cpc', 'driver_card'];

function assertEveryPlan(isExpectedPlan) {
  for (const guide of Object.values(QUICK_START_GUIDES)) {
    const answers = fc.record({
      holdings: fc.subarray(guide.holdings.map(({ code }) => code)),
      goal: fc.constantFrom(...Object.keys(guide.goals)),
    });
    fc.assert(
      fc.property(answers, (input) => isExpectedPlan(planQuickStart(guide, input))),
      { seed: 72, numRuns: 500 },
    );
  }
}

for (const [region, goal, holdings, expectedCodes] of [
  ['UK_EU', 'employed', HGV_HOLDINGS, ['agency']],
  ['UK_EU', 'employed', ['hgv_licence'], ['qualify', 'van']],
  ['UK_EU', 'owner', HGV_HOLDINGS, ['owner', 'agency']],
  ['UK_EU', 'van', [], ['van_unlicensed', 'mate']],
  ['US', 'owner', ['cdl', 'medical_card', 'truck'], ['owner', 'leased']],
  ['US', 'employed', ['cdl'], ['qualify', 'dock']],
]) {
  test(`${region} goal ${goal} with [${holdings}] gives ${expectedCodes.join(', meanwhile ')}`, () => {
    const { route, interimRoute } = planQuickStart(QUICK_START_GUIDES[region], { goal, holdings });
    assert.deepEqual(
      [route, interimRoute].filter(Boolean).map(({ code }) => code),
      expectedCodes,
    );
  });
}

test('the checklist starts with the first thing that the driver lacks', () => {
  const { route } = planQuickStart(QUICK_START_GUIDES.UK_EU, {
    goal: 'employed',
    holdings: ['hgv_licence', 'cpc'],
  });
  assert.equal(route.steps[0].code, 'driver_card');
});

test('every step of every plan has its text', () => {
  assertEveryPlan(({ route, interimRoute }) =>
    [...route.steps, ...(interimRoute?.steps ?? [])].every(({ title, detail }) => title && detail),
  );
});

test('every slow route offers a faster one', () => {
  assertEveryPlan(({ route, interimRoute }) => (interimRoute ?? route).pace !== 'slow');
});

test('no route that waits for a licence, card or authority claims 72 hours', () => {
  assertEveryPlan(
    ({ route }) =>
      route.pace === 'slow' || route.steps.every(({ provides }) => !provides || provides === 'van'),
  );
});
