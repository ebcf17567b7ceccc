import { createUser, readBody } from '../../backend/apiUser.js';
import { createExamplePlaces } from '../examplePlaces.js';

async function seedReports(backend, driver) {
  const places = createExamplePlaces(driver);
  const findPlace = (category, index) =>
    places.filter((place) => place.category === category)[index];
  const bridgePosition = { lat: driver.base.lat - 0.01, lng: driver.base.lng - 0.1 };
  const reports = [
    [findPlace('truck_stop', 0), { kind: 'parking', value: 'full' }, 12],
    [findPlace('truck_parking', 0), { kind: 'parking', value: 'plenty' }, 47],
    [findPlace('truck_stop', 1), { kind: 'parking', value: 'some' }, 25],
    [findPlace('weighbridge', 0), { kind: 'weighbridge', value: 'open' }, 95],
    [bridgePosition, { kind: 'low_bridge', heightM: '12 ft 9' }, 3 * 24 * 60],
  ];
  const reporter = await createUser(backend, { region: driver.region });
  for (const [{ lat, lng }, fields, ageMinutes] of reports) {
    const { report } = readBody(await reporter.http.post('/stop-reports', { ...fields, lat, lng }));
    await backend.query(
      'update stop_reports set at = at - $2::interval, expires_at = expires_at - $2::interval where id = $1',
      [report.id, `${ageMinutes} minutes`],
    );
  }
}

export async function seedFeature({ backend, placesImport, ukDriver, usDriver }) {
  const { hasExamples } = await placesImport;
  if (!hasExamples) return;
  for (const driver of [ukDriver, usDriver]) await seedReports(backend, driver);
}
