import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { importExamplePlaces } from '../../dev/backend/places.js';
import { fill, press } from './actions.js';
import { createPhone } from './phone.js';

async function createDriver(backend, { region, heightM }) {
  const truck = { id: randomUUID(), type: 'rigid', reg: 'KX73 HVD', odometerUnit: 'km', heightM };
  const user = await createUser(backend, { region, settings: { currentTruckId: truck.id } });
  await user.pushRecords('vehicles', [truck]);
  return user;
}

/** Makes the phone's app a release that was built with the server's current file. */
async function bundlePlaceFile({ adapters }, { http, region }) {
  const path = `/place-files/${region}`;
  adapters.bundledPlaces.files[region] = {
    builtAt: readBody(await http.get(path)).file.builtAt,
    bytes: readBody(await http.get(`${path}/content`, { responseType: 'arraybuffer' })),
  };
}

/** Imports `places`, and returns a function that opens a Home tile as a new driver. */
export function setUpPlaces(backend, places) {
  beforeAll(() => importExamplePlaces(backend, places));

  return async function openTile(tileName, options = {}) {
    const { isOffline, isLocationDenied, arrange, ...driverOptions } = options;
    const user = await createDriver(backend, { region: 'UK_EU', heightM: 4.2, ...driverOptions });
    const phone = await createPhone(backend);
    if (isOffline) await bundlePlaceFile(phone, user);
    if (isLocationDenied) phone.adapters.location.result = { error: 'denied' };
    await arrange?.({ user, phone });
    await phone.launchApp();
    await phone.signIn(user);
    if (isOffline) phone.goOffline();
    await press(tileName);
    return { user, phone };
  };
}

export async function chooseTown(query, resultName) {
  await fill('Town or city', query);
  await press(resultName);
}

/** Returns the headings that match `pattern`, from the top of the screen down. */
export async function findHeadings(pattern) {
  const headings = await screen.findAllByRole('heading', { name: pattern });
  return headings.map(({ props }) => props.children);
}
