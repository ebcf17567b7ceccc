import assert from 'node:assert/strict';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { runWithFiles } from '../../../dev/backend/temporaryFiles.js';
import { readPoiFile } from './files.js';

const HEADER = 'source_id,category,name,latitude,longitude,country,attributes';
const ROW = '7,truck_stop,Café 24,52.37,-1.265,GB,"{""hgv"":true}"';

const readContent = (extension, content) =>
  runWithFiles({ [`places.${extension}`]: content }, (directory) => {
    const path = join(directory, `places.${extension}`);
    return Readable.from(readPoiFile({ path, source: 'test' })).toArray();
  });

const readPois = async (extension, content) =>
  (await readContent(extension, content)).map(({ poi, error }) => poi ?? error);

const readElement = (element) =>
  readPois(
    'json',
    JSON.stringify({ elements: [{ type: 'node', id: 1, lat: 52, lon: -1, ...element }] }),
  );

const [expectedPoi] = await readPois('csv', `${HEADER}\n${ROW}\n`);

test('a CSV row has its fields and region', () => {
  const { id, ...fields } = expectedPoi;
  assert.deepEqual(fields, {
    source: 'test',
    sourceId: '7',
    category: 'truck_stop',
    region: 'UK_EU',
    lat: 52.37,
    lng: -1.265,
    name: 'Café 24',
    address: '',
    phone: '',
    attributes: { hgv: true },
  });
});

for (const [form, content] of Object.entries({
  'a byte order mark and CRLF': `\ufeff${HEADER}\r\n${ROW}\r\n`,
  'title and empty rows': `Our sites, 2027\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`,
  'semicolons and decimal commas': `${HEADER.replaceAll(',', ';')}\n7;truck_stop;Café 24;52,37;-1,265;GB;{"hgv":true}`,
  'values saved as other types': `${HEADER}\n7.0,truck_stop,Café 24,52.37,-1.265,GB,{"hgv":"Yes"}`,
  'other spellings': `ID, Category ,NAME,Lat,Lon,Country,Attributes\n 7 ,Truck Stop, Café  24 ,52.37,−1.265,uk,{"hgv":true}`,
})) {
  test(`a CSV file with ${form} reads the same`, async () => {
    assert.deepEqual(await readPois('csv', content), [expectedPoi]);
  });
}

for (const [row, expectedError] of [
  ['1,pub,Crown,52,-1,GB,', /category "pub" is not one of/],
  ['1,fuel,Shell,,-1,GB,', /latitude is missing/],
  ['1,fuel,Shell,-1,52,GB,', /may be swapped/],
  ['1,fuel,Shell,52,-1,US,', /country "US"/],
  ['1,fuel,Shell, Rugby,52,-1,GB,{}', /has 8 columns and the header has 7/],
  ['1,fuel,Shell,52,-1,GB,{hgv}', /attributes is not a JSON object/],
  ['1,fuel,Shell,52,-1,GB,{"hgv":"maybe"}', /hgv must be true or false/],
  ['1,low_bridge,,52,-1,GB,{}', /needs the attribute heightM/],
  ['1,low_bridge,,52,-1,GB,{"heightM":13.5}', /heightM must be a number of metres/],
]) {
  test(`the row ${row} is rejected`, async () => {
    const [{ error }] = await readContent('csv', `${HEADER}\n${row}`);
    assert.match(error, expectedError);
  });
}

test('a height column is read with its unit', async () => {
  const content = 'category;lat;lng;height_m\nlow_bridge;52;-1;4,2\nlow_bridge;52;-1;13 ft 6';
  const heights = (await readPois('csv', content)).map(({ attributes }) => attributes.heightM);
  assert.deepEqual(heights, [4.2, 4.1148]);
});

test('a row that is not UTF-8 is rejected', async () => {
  const [{ error }] = await readContent('csv', Buffer.from(`${HEADER}\n${ROW}`, 'latin1'));
  assert.match(error, /Save the file as UTF-8/);
});

test('line numbers count the lines inside a quoted value', async () => {
  const entries = await readContent(
    'csv',
    `${HEADER}\r\n1,fuel,"Two\r\nlines",52,-1,GB,\r\n${ROW}`,
  );
  assert.deepEqual(
    entries.map(({ line }) => line),
    [2, 4],
  );
});

test('a GeoJSON feature reads as the same row', async () => {
  const geometry = { type: 'Point', coordinates: [-1.265, 52.37] };
  const properties = { category: 'truck_stop', name: 'Café 24', hgv: true };
  const content = JSON.stringify({ features: [{ type: 'Feature', id: 7, geometry, properties }] });
  assert.deepEqual(await readPois('geojson', content), [expectedPoi]);
});

test('a GeoJSON area with OpenStreetMap tags is placed at its centre', async () => {
  const ring = [
    [-1, 52],
    [-1, 52.002],
    [-1.004, 52.002],
    [-1.004, 52],
    [-1, 52],
  ];
  const feature = { geometry: { coordinates: [ring] }, properties: { amenity: 'police' } };
  const [{ category, lat, lng }] = await readPois(
    'geojson',
    JSON.stringify({ features: [feature] }),
  );
  assert.deepEqual([category, lat, lng], ['police', 52.001, -1.002]);
});

test('a rejected JSON item has the line on which it starts', async () => {
  const items = range(5000).map(() => '{"type": "Feature",\n "geometry": null}');
  const entries = await readContent('json', `{"features": [\n${items.join(',\n')}]}`);
  assert.deepEqual(entries.at(-1), { line: 10_000, error: 'the item has no coordinates.' });
});

test('every item of a large JSON file on one line is read', async () => {
  const elements = range(5000).map((id) => ({
    type: 'node',
    id,
    lat: 52,
    lon: -1,
    tags: { amenity: 'police' },
  }));
  const pois = await readPois('json', JSON.stringify({ elements }));
  assert.deepEqual([pois.length, pois.at(-1).sourceId], [5000, 'node/4999']);
});

for (const [tags, expectedAttributesByCategory] of [
  [
    { amenity: 'fuel', hgv: 'yes', 'fuel:adblue:canister': 'yes' },
    { fuel: { hgv: true }, adblue: { hgv: true, pump: false } },
  ],
  [{ highway: 'rest_area', 'capacity:hgv': '30' }, { truck_parking: { spaces: 30 } }],
  [{ amenity: 'hospital', emergency: 'yes' }, { hospital: { emergency: true } }],
  [{ amenity: 'fuel', access: 'private' }, {}],
  [{ amenity: 'parking', maxheight: '2' }, {}],
  [{ highway: 'primary', maxheight: '13\'6"' }, { low_bridge: { heightM: 4.1148 } }],
  [
    { highway: 'primary', maxheight: '7', 'maxheight:physical': '4.4' },
    { low_bridge: { heightM: 4.4 } },
  ],
  [{ highway: 'primary', maxheight: 'below_default' }, { low_bridge: { heightIsUnknown: true } }],
  [{ highway: 'primary', maxheight: 'default' }, {}],
  [{ highway: 'service', service: 'drive-through', maxheight: '3' }, {}],
]) {
  test(`the tags ${JSON.stringify(tags)} give their categories`, async () => {
    const pois = (await readElement({ tags })).filter(Boolean);
    const entries = pois.map(({ category, attributes }) => [category, attributes]);
    assert.deepEqual(Object.fromEntries(entries), expectedAttributesByCategory);
  });
}

test('a height limit on a long way is marked as approximate', async () => {
  const geometry = [
    { lat: 52, lon: -1 },
    { lat: 52.01, lon: -1 },
  ];
  const [poi] = await readElement({
    type: 'way',
    geometry,
    tags: { highway: 'primary', maxheight: '4' },
  });
  assert.deepEqual(poi.attributes, { heightM: 4, approximate: true });
});

for (const [extension, content, expectedError] of [
  ['csv', 'name,latitude,longitude\nShell,52,-1', /header with: category, latitude, longitude/],
  ['csv', 'category,lat,lng,LAT\nfuel,52,-1,53', /two columns "lat"/],
  ['csv', `${HEADER}\n1,fuel,"Shell,52,-1,GB,`, /Quote Not Closed/],
  ['json', '{"elements": [], "remark": "runtime error: Query timed out"}', /partial/],
  ['json', '{"elements": [\n{]}', /line 2 is not valid JSON/],
  ['json', '{"elements": [', /cut off/],
  ['json', '{"rows": []}', /neither GeoJSON/],
  ['json', '['.repeat(20), /nested deeper than 16/],
]) {
  test(`a whole file is refused with ${expectedError}`, async () => {
    await assert.rejects(readContent(extension, content), expectedError);
  });
}
