import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { calculatePayScore } from './payScore.js';

const createRating = (userId, daysToPay) => ({ userId, paid: daysToPay !== null, daysToPay });

test('two raters give only counts, however many jobs they rate', () => {
  const ratings = ['a', 'a', 'a', 'b'].map((userId) => createRating(userId, 10));
  assert.deepEqual(calculatePayScore(ratings), { ratingCount: 4, raterCount: 2 });
});

for (const [daysToPay, expectedScore] of [
  [30, 100],
  [31, 98],
  [45, 70],
  [200, 20],
  [null, 0],
]) {
  test(`three ratings with ${daysToPay} days to pay score ${expectedScore}`, () => {
    const ratings = ['a', 'b', 'c'].map((userId) => createRating(userId, daysToPay));
    assert.equal(calculatePayScore(ratings).score, expectedScore);
  });
}

test('a user with fifty unpaid jobs weighs as much as a user with one paid job', () => {
  const ratings = [
    ...Array(50).fill(createRating('a', null)),
    createRating('b', 10),
    createRating('c', 20),
  ];
  assert.deepEqual(calculatePayScore(ratings), {
    ratingCount: 52,
    raterCount: 3,
    score: 67,
    paidPercent: 67,
    averageDaysToPay: 15,
  });
});

test("repeating all of one user's ratings never changes the score", () => {
  const rating = fc
    .tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.option(fc.nat(120)))
    .map((values) => createRating(...values));
  fc.assert(
    fc.property(fc.array(rating, { minLength: 8 }), (ratings) => {
      const repeatedRatings = [...ratings, ...ratings.filter(({ userId }) => userId === 'a')];
      assert.equal(calculatePayScore(repeatedRatings).score, calculatePayScore(ratings).score);
    }),
    { seed: 6 },
  );
});
