import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const EXAMPLE_SOURCE = 'examples';

/** Calls `run` with a new directory, and removes the directory afterwards. */
export async function runInTemporaryDirectory(run) {
  const directory = await mkdtemp(join(tmpdir(), 'haulworthy-places-'));
  try {
    return await run(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}

const toFeature = ({ lat, lng, ...properties }) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

/** Imports invented `places`, each `{ category, lat, lng, ... }`, with the operator's command. */
export const importExamplePlaces = (backend, places) =>
  runInTemporaryDirectory(async (directory) => {
    const path = join(directory, `${EXAMPLE_SOURCE}.geojson`);
    const features = places.map(toFeature);
    await writeFile(path, JSON.stringify({ type: 'FeatureCollection', features }));
    await backend.runAdmin('import-pois', path, '--attribution', 'Invented examples');
  });

/** Imports the real data in `directory`, in place of the examples. */
export async function importPoiDirectory(backend, directory) {
  console.log(`Importing points of interest from ${directory}...`);
  console.log(await backend.runAdmin('import-pois', directory));
  const examples = await backend.query('select from poi_sources where name = $1', [EXAMPLE_SOURCE]);
  if (examples.length > 0) await backend.runAdmin('remove-pois', EXAMPLE_SOURCE);
}
