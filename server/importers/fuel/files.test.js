import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import {
  buildDesnzFile,
  buildEiaFile,
  buildFuelFinderPricesFile,
  buildFuelFinderStationsFile,
} from '../../../dev/backend/fuelFiles.js';
import { runWithFiles } from '../../../dev/backend/temporaryFiles.js';
import { buildWorkbook } from '../../../tests/support/workbook.js';
import { readFuelFile } from './files.js';

const GULF_COAST = { period: '2026-03-02', duoarea: 'R30', value: '3.215' };

const readContent = (fileName, content) =>
  runWithFiles({ [fileName]: content }, (directory) => readFuelFile(join(directory, fileName)));
const listField = (rows, field) => rows.map((row) => row[field]);

test('an EIA file gives diesel by region, without gasoline', async () => {
  const content = buildEiaFile([GULF_COAST, { ...GULF_COAST, product: 'EPM0', value: '2.8' }]);
  assert.deepEqual((await readContent('eia.json', content)).rows, [
    {
      areaCode: 'R30',
      areaName: 'Gulf Coast',
      source: 'eia',
      currency: 'USD',
      price: '3.215',
      observedOn: '2026-03-02',
    },
  ]);
});

test('Fuel Finder prices are pence, as numbers or strings, and null is no price', async () => {
  const stations = [151.9, '0149.7000', null].map((pence) => ({ name: `At ${pence}`, pence }));
  const { rows, rowErrors } = await readContent('prices.json', buildFuelFinderPricesFile(stations));
  assert.deepEqual(listField(rows, 'price'), ['1.519', '1.497']);
  assert.deepEqual(rowErrors, []);
});

test('a misplaced decimal point refuses only its row', async () => {
  const stations = [1.519, 151.9].map((pence) => ({ name: `At ${pence}`, pence }));
  const { rows, rowErrors } = await readContent('prices.json', buildFuelFinderPricesFile(stations));
  assert.equal(rows.length, 1);
  assert.deepEqual(rowErrors, [
    'item 1: price 1.519 means £0.015, outside £0.80 to £3.00 a litre.',
  ]);
});

test('a station without a position in the UK is refused', async () => {
  const content = buildFuelFinderStationsFile([
    { name: 'Text', lat: '52.37', lng: '-1.26' },
    { name: 'Swapped', lat: -1.26, lng: 52.37 },
    { name: 'Null', lat: 52.37, lng: null },
  ]);
  assert.deepEqual(listField((await readContent('stations.json', content)).rows, 'name'), ['Text']);
});

test('the Oil Bulletin gives each country’s price of a litre, without aggregates', async () => {
  const content = buildWorkbook([
    ['in EUR', 'Euro-super 95', 'Automotive gas oil', 'Heating gas oil'],
    [new Date('2026-03-02'), '1000 l', '1000 l', '1000 l'],
    ['Germany', 1800, 1712.456, 1000],
    ['Czech Republic', 1500, '1,480.50', 900],
    ['Weighted average', 1700, 1600, 950],
  ]);
  const { rows } = await readContent('bulletin.xlsx', content);
  assert.deepEqual(
    rows.map(({ areaName, price, observedOn }) => [areaName, price, observedOn]),
    [
      ['Germany', '1.7125', '2026-03-02'],
      ['Czechia', '1.4805', '2026-03-02'],
    ],
  );
});

test('an unformatted Oil Bulletin date is read from its serial number', async () => {
  const content = buildWorkbook([['in EUR', 'Automotive gas oil'], [46_083], ['Spain', 1500]]);
  assert.equal((await readContent('bulletin.xlsx', content)).rows[0].observedOn, '2026-03-02');
});

test('an unknown country in the Oil Bulletin is reported', async () => {
  const content = buildWorkbook([
    [new Date('2026-03-02'), 'Automotive gas oil'],
    ['Spain', 1500],
    ['Spian', 1500],
  ]);
  const { rowErrors } = await readContent('bulletin.xlsx', content);
  assert.deepEqual(rowErrors, ['Spian: the name is not that of an EU country.']);
});

test('a Fuel Finder time can have a space and no zone', async () => {
  const content = buildFuelFinderPricesFile([{ name: 'A', pence: 150, at: '2026-03-02 09:30:00' }]);
  const { rows } = await readContent('prices.json', content);
  assert.equal(rows[0].observedAt, '2026-03-02T09:30:00.000Z');
});

for (const date of ['02/03/2026', '2/3/26', '2026-03-02', '02-Mar-26', '02.03.2026 00:00']) {
  test(`the UK average reads the date ${date}`, async () => {
    const { rows } = await readContent('uk.csv', buildDesnzFile([[date, 148.25]]));
    assert.deepEqual([rows[0].observedOn, rows[0].price], ['2026-03-02', '1.4825']);
  });
}

const BAD_FILES = [
  [
    'month-first dates',
    'uk.csv',
    buildDesnzFile([['3/2/2026', 148]]),
    /line 2: .*day\/month\/year/,
  ],
  ['a future date', 'eia.json', buildEiaFile([{ ...GULF_COAST, period: '2999-01-07' }]), /future/],
  ['no price', 'eia.json', buildEiaFile([{ ...GULF_COAST, value: null }]), /not a number/],
  ['no rows', 'eia.json', buildEiaFile([]), /no diesel price/],
  ['an error response', 'eia.json', '{"error":{"code":403}}', /error response/],
  ['a cut-off download', 'eia.json', buildEiaFile([GULF_COAST]).slice(0, -5), /cut off/],
  ['a web page as CSV', 'uk.csv', '<html>Gone</html>', /no UTF-8 header/],
  ['a web page as XLSX', 'bulletin.xlsx', '<html>Gone</html>', /not an XLSX workbook/],
];
for (const [description, fileName, content, expectedMessage] of BAD_FILES) {
  test(`a file with ${description} is refused`, () =>
    assert.rejects(readContent(fileName, content), expectedMessage));
}
