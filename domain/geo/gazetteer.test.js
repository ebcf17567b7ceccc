import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeGazetteer, openGazetteer } from './gazetteer.js';

const TOWNS = [
  ['Łódź', 'Poland', 'PL', 700_000],
  ['Düsseldorf', 'Germany', 'DE', 600_000],
  ['Gießen', 'Germany', 'DE', 80_000],
  ['Bath', 'England', 'UK', 9000],
  ['Bathgate', 'Scotland', 'UK', 20_000],
  ["King's Lynn", 'England', 'UK', 40_000],
  ['Stoke-on-Trent', 'England', 'UK', 250_000],
  ['St. Louis', 'Missouri', 'MO', 300_000],
  ['Fort Worth', 'Texas', 'TX', 900_000],
  ['Springfield', 'Illinois', 'IL', 110_000],
  ['Springfield', 'Missouri', 'MO', 170_000],
  ['Stoke', 'England', 'UK', 1000],
].map(([name, areaName, code, population], index) => ({
  name,
  area: { name: areaName, code },
  population,
  lat: index,
  lng: 0,
}));

const { searchTowns, findNearestTown } = openGazetteer(encodeGazetteer(TOWNS));
const listLabels = (query) =>
  searchTowns(query).map(({ name, areaName }) => `${name}, ${areaName}`);

for (const [query, ...expectedLabels] of [
  ['lodz', 'Łódź, Poland'],
  ['  DUSSELDORF ', 'Düsseldorf, Germany'],
  ['düsseld', 'Düsseldorf, Germany'],
  ['giessen', 'Gießen, Germany'],
  ['king’s lynn', "King's Lynn, England"],
  ['stoke on trent', 'Stoke-on-Trent, England'],
  ['saint louis', 'St. Louis, Missouri'],
  ['ft worth', 'Fort Worth, Texas'],
  ['springfield', 'Springfield, Missouri', 'Springfield, Illinois'],
  ['Springfield, IL', 'Springfield, Illinois'],
  ['springfield illinois', 'Springfield, Illinois'],
  ['bath', 'Bath, England', 'Bathgate, Scotland'],
  ['Stoke-on-Trent, Staffordshire', 'Stoke-on-Trent, England'],
  ['stoke', 'Stoke-on-Trent, England', 'Stoke, England'],
  ['atlantis'],
  ['?!'],
]) {
  test(`"${query}" finds ${expectedLabels.join(' and then ') || 'nothing'}`, () => {
    assert.deepEqual(listLabels(query), expectedLabels);
  });
}

test('a position finds its nearest town', () => {
  const { name, areaCode } = findNearestTown({ lat: 8.2, lng: 0 });
  assert.deepEqual([name, areaCode], ['Fort Worth', 'TX']);
});

test('a position far from every town finds none', () => {
  assert.equal(findNearestTown({ lat: 8, lng: 30 }), undefined);
});
