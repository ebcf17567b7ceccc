import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fill, goBack, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { createPlace, DALLAS } from '../support/places.js';
import { chooseTown, findHeadings, setUpPlaces } from '../support/placesFlow.js';

const COLOGNE = { lat: 50.93333, lng: 6.95 };
const TRUCK_SITE = { phone: '01632 960123', attributes: { hgv: true } };

const backend = setUpFlowBackend();
const openTile = setUpPlaces(backend, [
  createPlace('fuel', 'Truck Pumps', { eastKm: 8, ...TRUCK_SITE }),
  createPlace('fuel', 'Village Pumps', { northKm: 1.6 }),
  createPlace('fuel', 'Rhine Pumps', { origin: COLOGNE, northKm: 2 }),
  createPlace('police', 'Mill Street Police', { northKm: 3 }),
  createPlace('police', 'Canal Street Police', { northKm: 3.1 }),
  createPlace('adblue', 'Texas DEF', { origin: DALLAS, northKm: 2 }),
  createPlace('tyres', 'Ames Tyres', { northKm: 1 }),
  createPlace('tyres', 'Brill Tyres', { northKm: 20, ...TRUCK_SITE }),
  createPlace('parts', 'Cole Spares', { northKm: 5 }),
]);

describe('Services', () => {
  test('places are listed nearest first, with distance, direction and truck access', async () => {
    await openTile('Services');
    expect(await findHeadings(/Pumps/)).toEqual(['Village Pumps', 'Truck Pumps']);
    expect(screen.getByText('5.0 mi east')).toBeOnTheScreen();
    expect(screen.getAllByText('Takes trucks')).toHaveLength(1);
  });

  test('a place can be called, and opened in the map app', async () => {
    const { phone } = await openTile('Services');
    await press('Call Truck Pumps');
    await press('Directions to Truck Pumps');
    expect(phone.adapters.links.openedUrls).toEqual([
      'tel:01632960123',
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=52.37020,-1.14726&dirflg=d',
        android: 'geo:52.37020,-1.14726?q=52.37020,-1.14726',
      }),
    ]);
  });

  test('a group on the map opens into pins, and a pin into its details', async () => {
    await openTile('Services');
    await press('Police');
    await press('Map');
    await press('Group of 2');
    await press('Canal Street Police');
    expect(await screen.findByText('1.9 mi north')).toBeOnTheScreen();
  });

  test('a build without a map offers only the list', async () => {
    await openTile('Services', { arrange: ({ phone }) => delete phone.adapters.MapView });
    await screen.findByText('Truck Pumps');
    expect(screen.queryByText('Map')).toBeNull();
  });

  test('without signal or any download, the bundled places are listed and filtered', async () => {
    const { phone } = await openTile('Services', { isOffline: true });
    await press('Truck and motorway sites only');
    expect(await findHeadings(/Pumps/)).toEqual(['Truck Pumps']);
    expect(phone.adapters.fileSystem.files.size).toBe(0);
  });

  test('with location denied, a town typed without its accent sets the origin', async () => {
    await openTile('Services', { isLocationDenied: true, isOffline: true });
    await chooseTown('KOLN', 'Köln, Germany');
    expect(await findHeadings(/Pumps/)).toEqual(['Rhine Pumps']);
  });

  test('the emergency number works before there is a position', async () => {
    const { phone } = await openTile('Services', { isLocationDenied: true });
    await press('Call 112');
    expect(phone.adapters.links.openedUrls).toEqual(['tel:112']);
  });

  test('a US driver gets DEF and 911', async () => {
    await openTile('Services', { region: 'US', isLocationDenied: true });
    await chooseTown('dallas tx', 'Dallas, Texas');
    await press('DEF');
    expect(await screen.findByText('Texas DEF')).toBeOnTheScreen();
    expect(screen.getByLabelText('Call 911')).toBeOnTheScreen();
  });

  test('the data sources are credited', async () => {
    await openTile('Services');
    await press('Data sources');
    expect(await screen.findByText('Invented examples')).toBeOnTheScreen();
    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });
});

describe('Parts Finder', () => {
  test('truck specialists are listed first', async () => {
    await openTile('Parts Finder');
    expect(await findHeadings(/Tyres|Spares/)).toEqual([
      'Brill Tyres',
      'Ames Tyres',
      'Cole Spares',
    ]);
  });

  test('without signal, a misspelt part finds its suppliers', async () => {
    await openTile('Parts Finder', { isOffline: true });
    await fill('What do you need?', 'brake chambr');
    await screen.findByText(/Suppliers for “brake chamber”/);
    expect(await findHeadings(/Tyres|Spares/)).toEqual(['Cole Spares']);
  });

  test('the shared position names the coordinates and the truck', async () => {
    const { phone } = await openTile('Parts Finder');
    await press('Share my position');
    const [{ text }] = phone.adapters.sharing.sharedItems;
    expect(text).toMatch(/^My position: 52.37020, -1.26510\n.*\nTruck: KX73 HVD$/);
  });

  test('with location denied, the town chosen in Services carries over', async () => {
    await openTile('Services', { isLocationDenied: true });
    await chooseTown('rugby', 'Rugby, England');
    await goBack();
    await press('Parts Finder');
    expect(await screen.findByText('Brill Tyres')).toBeOnTheScreen();
  });

  test('with location denied, the town is shared without coordinates', async () => {
    const { phone } = await openTile('Parts Finder', { isLocationDenied: true });
    await chooseTown('rugby', 'Rugby, England');
    await screen.findByText('Near Rugby');
    await press('Share my position');
    const [{ text }] = phone.adapters.sharing.sharedItems;
    expect(text).toMatch(/^I am near Rugby, England. My phone has no exact position./);
  });
});
