import { addJobToInvoiceDraft, HOUR_MS, toDateTime, toInstant } from '@haulworthy/domain';
import { readBody } from '../../backend/apiUser.js';
import { createFleetOwner } from '../../backend/fleets.js';
import {
  buildDesnzFile,
  buildEiaFile,
  buildFuelFinderPricesFile,
  buildFuelFinderStationsFile,
  importFuelFiles,
} from '../../backend/fuelFiles.js';
import { createDraftInvoice, createSentInvoice } from '../invoiceRecords.js';

const TERMS_DAYS = 14;
// Each entry bills one driver's job. `jobIndex` counts from that driver's oldest job.
const INVOICES = [
  { jobIndex: 0, status: 'paid' },
  { jobIndex: 0, status: 'paid' },
  { jobIndex: 3, status: 'sent' },
  { jobIndex: -6, status: 'void' },
  { jobIndex: -5, status: 'sent' },
  { jobIndex: -2, status: 'sent' },
  { jobIndex: -1, status: 'sent' },
  { jobIndex: -1, status: 'draft' },
];
const COMMUNITY_RATE_FACTORS = [0.94, 0.99, 1.08, 1.11, 1.15];
const FORECOURT_PENCE = [149.9, 141.7, 146.9, 158.9];

async function seedInvoice({ backend, now, fleetOwner }, driver, { jobIndex, status }) {
  const { http, settings } = fleetOwner;
  const params = { driverId: driver.id, jobId: driver.jobs.at(jobIndex).id };
  const { job } = readBody(await http.get('/invoices/template', { params }));
  const fields = addJobToInvoiceDraft({ termsDays: TERMS_DAYS }, job, settings.timeZone);
  if (status === 'draft') {
    await createDraftInvoice(fleetOwner, fields);
    return;
  }
  const { id } = await createSentInvoice(fleetOwner, fields);
  await backend.query(
    'update invoices set issued_on = $2, due_on = $2::date + $3::integer where id = $1',
    [id, fields.suppliedOn, TERMS_DAYS],
  );
  const paidOn = job.paidOn ?? now.slice(0, 10);
  if (status === 'paid') readBody(await http.post(`/invoices/${id}/pay`, { paidOn }));
  if (status === 'void') readBody(await http.post(`/invoices/${id}/void`));
}

async function seedInvoices(context) {
  for (const [index, invoice] of INVOICES.entries()) {
    await seedInvoice(context, context.fleetDrivers[index], invoice);
  }
}

/** Adds a fleet that runs the same lanes at `rateFactor` times the rate, and shares its rates. */
async function seedContributor({ backend, fleetDrivers }, rateFactor) {
  const owner = await createFleetOwner(backend, { fleetName: 'Example Transport' });
  const jobs = fleetDrivers.slice(0, 2).flatMap((driver) => driver.jobs);
  await owner.pushRecords(
    'jobs',
    jobs.map((job) => ({ ...job, rate: (job.rate * rateFactor).toFixed(2) })),
  );
  readBody(await owner.http.put('/lane-rates/sharing'));
}

function seedOfficialPrices({ backend, now, ukDriver: { base } }) {
  const monday = toDateTime(now, 'UTC').startOf('week').toISODate();
  const stations = FORECOURT_PENCE.map((pence, index) => ({
    name: `Example Forecourt ${index + 1}`,
    address: `Near ${base.name}`,
    lat: base.lat - 0.02 * (index + 1),
    lng: base.lng + 0.03 * index,
    pence,
    at: toInstant(Date.parse(now) - (3 + 14 * index) * HOUR_MS),
  }));
  const usAverages = Object.entries({ NUS: '3.61', R20: '3.55', R30: '3.29', SCA: '4.78' });
  return importFuelFiles(backend, {
    'eia.json': buildEiaFile(
      usAverages.map(([duoarea, value]) => ({ period: monday, duoarea, value })),
    ),
    'prices.json': buildFuelFinderPricesFile(stations),
    'stations.json': buildFuelFinderStationsFile(stations),
    'uk.csv': buildDesnzFile([[monday, 148.2]]),
  });
}

async function seedPumpPrice(backend, { base, http, settings }, price) {
  const [place] = await backend.query(
    `select id from pois where category = 'fuel' and region = $3
     order by get_distance_km($1, $2, lat, lng) limit 1`,
    [base.lat, base.lng, settings.region],
  );
  // POI_DIRECTORY can name data that has no fuel station in this region.
  if (!place) return;
  readBody(
    await http.post('/fuel-prices', { placeId: place.id, currency: settings.currency, price }),
  );
}

export async function seedFeature(context) {
  await Promise.all([
    seedInvoices(context),
    ...COMMUNITY_RATE_FACTORS.map((rateFactor) => seedContributor(context, rateFactor)),
    seedOfficialPrices(context),
    seedPumpPrice(context.backend, context.ukDriver, '1.429'),
    seedPumpPrice(context.backend, context.usDriver, '3.259'),
  ]);
}
