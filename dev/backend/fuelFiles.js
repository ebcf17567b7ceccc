// Builds invented price files in the formats of the four sources, for seeds and tests.
import { runWithFiles } from './temporaryFiles.js';

/** Each of `rows` has `period`, `duoarea` and `value`. */
export const buildEiaFile = (rows) =>
  JSON.stringify({
    response: { data: rows.map((row) => ({ product: 'EPD2DXL0', units: '$/GAL', ...row })) },
  });

/** Each of `rows` is `[date, dieselPence]`. */
export const buildDesnzFile = (rows) =>
  [
    '\ufeffDate,ULSP Pump price in pence/litre,ULSD (Ultra low sulphur diesel) Pump price in pence/litre',
    ...rows.map(([date, pence]) => `${date},133.3,${pence}`),
  ].join('\r\n');

export const buildFuelFinderStationsFile = (stations) =>
  JSON.stringify(
    stations.map(({ name, address, lat, lng, isClosed = false }) => ({
      node_id: name,
      trading_name: name,
      temporary_closure: isClosed,
      location: { address_line_1: address, latitude: lat, longitude: lng },
    })),
  );

export const buildFuelFinderPricesFile = (stations) =>
  JSON.stringify(
    stations.map(({ name, pence, at = new Date().toISOString() }) => ({
      node_id: name,
      fuel_prices: [
        { fuel_type: 'E10', price: 129.9, price_last_updated: at },
        { fuel_type: 'B7_STANDARD', price: pence, price_last_updated: at },
      ],
    })),
  );

export const importFuelFiles = (backend, contentsByFileName) =>
  runWithFiles(contentsByFileName, (directory) =>
    backend.runAdmin('import-fuel-prices', directory),
  );
