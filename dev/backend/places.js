import { runWithFiles } from './temporaryFiles.js';

const EXAMPLE_SOURCE = 'examples';

const toFeature = ({ lat, lng, ...properties }) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

/** Imports invented `places`, each `{ category, lat, lng, ... }`, with the operator's command. */
export async function importExamplePlaces(backend, places) {
  const content = JSON.stringify({ type: 'FeatureCollection', features: places.map(toFeature) });
  await runWithFiles({ [`${EXAMPLE_SOURCE}.geojson`]: content }, (directory) =>
    backend.runAdmin('import-pois', directory, '--attribution', 'Invented examples'),
  );
}

/** Imports the real data in `directory`, in place of the examples. */
export async function importPoiDirectory(backend, directory) {
  console.log(`Importing points of interest from ${directory}...`);
  console.log(await backend.runAdmin('import-pois', directory));
  const examples = await backend.query('select from poi_sources where name = $1', [EXAMPLE_SOURCE]);
  if (examples.length > 0) await backend.runAdmin('remove-pois', EXAMPLE_SOURCE);
}
