import { MINUTE_MS, toInstant } from '@haulworthy/domain';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createUser, readBody } from '../../dev/backend/apiUser.js';
import { fill, press } from '../support/actions.js';
import { setUpFlowBackend } from '../support/flowBackend.js';
import { createPlace, offsetPosition, RUGBY } from '../support/places.js';
import { chooseTown, findHeadings, setUpPlaces } from '../support/placesFlow.js';

const REFRESH_INTERVAL_MS = 30_000;
const TOO_LOW_PIN = `Low bridge: 4 m (13'1"). Too low for you`;

const backend = setUpFlowBackend();
const openTile = setUpPlaces(backend, [
  createPlace('low_bridge', 'Mill Lane', { eastKm: 4, attributes: { heightM: 4 } }),
  createPlace('low_bridge', 'Canal Road', { eastKm: -5, attributes: { heightM: 4.9 } }),
  createPlace('truck_parking', 'Near Lorry Park', { northKm: 4 }),
  createPlace('truck_parking', 'Far Lorry Park', { northKm: 60 }),
]);
const openStopCheck = (options) => openTile('Stop Check', options);

beforeEach(() => backend.query('delete from stop_reports'));

async function reportAsOtherDriver() {
  const { http } = await createUser(backend);
  const position = offsetPosition(RUGBY, { northKm: 4 });
  readBody(await http.post('/stop-reports', { kind: 'parking', value: 'full', ...position }));
}

test("two taps put a report on the map, at the phone's position", async () => {
  await openStopCheck();
  await press('Report weighbridge');
  await press('Open');
  expect(await screen.findByLabelText('Weighbridge: Open')).toBeOnTheScreen();
  expect(await backend.query('select lat, lng from stop_reports')).toEqual([RUGBY]);
});

test('a reported bridge is rounded down and compared with the truck', async () => {
  await openStopCheck();
  await press('Report low bridge');
  await fill('Height on the sign', '13’6”');
  await press('Send report');
  expect(
    await screen.findByLabelText(`Low bridge: 4.11 m (13'6"). Too low for you`),
  ).toBeOnTheScreen();
});

test('only the bridge that is lower than the truck stands out', async () => {
  await openStopCheck();
  await press('List');
  await press('Low bridges');
  expect(await findHeadings(/Low bridge/)).toHaveLength(2);
  expect(screen.getAllByText('Too low for you')).toHaveLength(1);
});

test('a bridge without an address names its nearest town', async () => {
  await openStopCheck();
  await press('Report low bridge');
  await fill('Height on the sign', '4.1');
  await press('Send report');
  await press(/^Low bridge: 4.1 m/);
  expect(await screen.findByText('Close to Rugby')).toBeOnTheScreen();
});

test('at 200% text size the screen opens on the list', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  await openStopCheck();
  expect(await screen.findByText('No recent reports near here')).toBeOnTheScreen();
});

test('a truck without a height is asked for one', async () => {
  await openStopCheck({ heightM: undefined });
  expect(await screen.findByText(/Add your truck and trailer height/)).toBeOnTheScreen();
});

test("another driver's report can be confirmed", async () => {
  await reportAsOtherDriver();
  await openStopCheck();
  await press('Parking: Full');
  await press('Confirm (0)');
  expect(await screen.findByRole('radio', { name: 'Confirm (1)' })).toBeChecked();
});

test('an own report can be removed but not voted on', async () => {
  await openStopCheck();
  await press('Report parking');
  await press('Full');
  await screen.findByLabelText('Parking: Full');
  await press('List');
  await screen.findByText(/Your report/);
  expect(screen.queryByText(/Confirm/)).toBeNull();
  await press('Remove');
  expect(await screen.findByText('No recent reports near here')).toBeOnTheScreen();
});

test('the open map shows a changed report at its next periodic refresh', async () => {
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  await reportAsOtherDriver();
  await openStopCheck();
  await screen.findByLabelText('Parking: Full');
  const timers = setIntervalSpy.mock.calls.filter(([, delayMs]) => delayMs === REFRESH_INTERVAL_MS);
  setIntervalSpy.mockRestore();
  await backend.query("update stop_reports set value = 'some'");
  for (const [callback] of timers) callback();
  expect(await screen.findByLabelText('Parking: Some spaces')).toBeOnTheScreen();
});

test('the open map shows a new report on return to the foreground', async () => {
  const { phone } = await openStopCheck();
  await screen.findByLabelText(TOO_LOW_PIN);
  await reportAsOtherDriver();
  await phone.returnToForeground();
  expect(await screen.findByLabelText('Parking: Full')).toBeOnTheScreen();
});

test('a report ages and expires on the phone, also without signal', async () => {
  await reportAsOtherDriver();
  const { phone } = await openStopCheck();
  await press('Parking: Full');
  phone.goOffline();
  await phone.advanceMinutes(190);
  await screen.findByText('Full · 3 h 10 min ago');
  await phone.advanceMinutes(50);
  expect(screen.queryByText(/Full/)).toBeNull();
});

test('without signal, the bridges show, and the reports follow on reconnect', async () => {
  await reportAsOtherDriver();
  const { phone } = await openStopCheck({ isOffline: true });
  await screen.findByText('No signal — try again');
  expect(screen.getByLabelText(TOO_LOW_PIN)).toBeOnTheScreen();
  await phone.goOnline();
  expect(await screen.findByLabelText('Parking: Full')).toBeOnTheScreen();
});

test('with location denied, a town without data is not called clear', async () => {
  await openStopCheck({ isLocationDenied: true });
  await chooseTown('inverness', 'Inverness, Scotland');
  await press('List');
  await press('Low bridges');
  expect(
    await screen.findByText('There can still be low bridges on your route.'),
  ).toBeOnTheScreen();
});

test("with location denied, a report is not placed at the town's centre", async () => {
  await openStopCheck({ isLocationDenied: true });
  await chooseTown('rugby', 'Rugby, England');
  await press('Report parking');
  await press('Full');
  await screen.findAllByText(/A report needs your exact position/);
  expect(await backend.query('select id from stop_reports')).toEqual([]);
});

test('"Where can I stop?" lists only the parking within the drive time left', async () => {
  const start = toInstant(Date.now() - 240 * MINUTE_MS);
  await reportAsOtherDriver();
  await openStopCheck({
    arrange: ({ user }) => user.pushRecords('dutyEntries', [{ status: 'drive', start }]),
  });
  await press('Where can I stop?');
  expect(await findHeadings(/Lorry Park/)).toEqual(['Near Lorry Park']);
  expect(await screen.findByText(/^Full · /)).toBeOnTheScreen();
});
