// The command set of an ELM327, as far as the app uses it.
import { zip } from 'es-toolkit';
import { monitorJ1939Lines } from './j1939Bus.js';
import { requestObd2Lines } from './obd2Bus.js';

const J1939_PROTOCOLS = ['A', 'B'];
const J1939_500_KBIT_PARAMETERS = '4201';
const CAN_BIT_RATES = { 6: 500, 7: 500, 8: 250, 9: 250, A: 250, B: 500 };
const FLAG_NAMES = { E: 'echoes', L: 'addsLineFeeds', H: 'showsHeaders' };

export const createDefaultSettings = () => ({
  echoes: true,
  addsLineFeeds: true,
  showsHeaders: false,
  selectedProtocol: '0',
});

function selectProtocol({ settings, hasJ1939 }, protocolNumber) {
  if (J1939_PROTOCOLS.includes(protocolNumber) && !hasJ1939) return ['?'];
  Object.assign(settings, { selectedProtocol: protocolNumber, foundProtocol: undefined });
  return ['OK'];
}

function monitorPgn({ settings, vehicle }, pgn, countDigit) {
  const { selectedProtocol, protocolBParameters, showsHeaders } = settings;
  const isJ1939 =
    selectedProtocol === 'A' ||
    (selectedProtocol === 'B' && protocolBParameters === J1939_500_KBIT_PARAMETERS);
  if (!isJ1939) return ['?'];
  if (!vehicle.isIgnitionOn) return undefined;
  // Traffic at another bit rate arrives as errors.
  const busBitRate = CAN_BIT_RATES[vehicle.protocolNumber];
  if (busBitRate && busBitRate !== CAN_BIT_RATES[selectedProtocol]) return ['CAN ERROR'];
  if (vehicle.protocolNumber !== selectedProtocol) return undefined;
  const messageCount = Number.parseInt(countDigit, 16);
  const lines = monitorJ1939Lines(vehicle, { pgn, messageCount, showsHeaders });
  return lines.length > 0 ? lines : undefined;
}

function sendRequest({ settings, vehicle, transmittedRequests }, request) {
  transmittedRequests.push(request);
  // The automatic search does not try J1939.
  const isReachable = vehicle.isIgnitionOn && !J1939_PROTOCOLS.includes(vehicle.protocolNumber);
  const progressLines = settings.foundProtocol ? [] : ['SEARCHING...'];
  if (!isReachable || settings.selectedProtocol !== '0') {
    return settings.foundProtocol ? ['NO DATA'] : [...progressLines, 'UNABLE TO CONNECT'];
  }
  settings.foundProtocol = vehicle.protocolNumber;
  // The frames of several ECUs interleave.
  const lines = zip(...requestObd2Lines(vehicle, request, settings.showsHeaders))
    .flat()
    .filter(Boolean);
  return [...progressLines, ...(lines.length > 0 ? lines : ['NO DATA'])];
}

function resetDongle(dongle) {
  dongle.settings = createDefaultSettings();
  return ['', '', 'ELM327 v2.0'];
}

function changeSettings({ settings }, changes) {
  Object.assign(settings, changes);
  return ['OK'];
}

function describeProtocol({ settings: { selectedProtocol, foundProtocol = '0' } }) {
  return [selectedProtocol === '0' ? `A${foundProtocol}` : selectedProtocol];
}

const HANDLERS = [
  [/^ATZ$/, resetDongle],
  [
    /^AT([ELH])([01])$/,
    (dongle, flag, digit) => changeSettings(dongle, { [FLAG_NAMES[flag]]: digit === '1' }),
  ],
  [
    /^ATPB(\w{4})$/,
    (dongle, protocolBParameters) => changeSettings(dongle, { protocolBParameters }),
  ],
  [/^ATSP(\w)$/, selectProtocol],
  [/^ATDPN$/, describeProtocol],
  [/^ATRV$/, ({ vehicle }) => [`${vehicle.batteryV.toFixed(1)}V`]],
  [/^ATMP(\w{4})(\w)$/, monitorPgn],
  [/^((?:[0-9A-F]{2})+)$/, sendRequest],
];

/** Returns the lines of the response, or undefined if the dongle waits until it is interrupted. */
export function runCommand(dongle, command) {
  const normalizedCommand = command.replaceAll(' ', '').toUpperCase();
  for (const [pattern, handleCommand] of HANDLERS) {
    const match = normalizedCommand.match(pattern);
    if (match) return handleCommand(dongle, ...match.slice(1));
  }
  return ['?'];
}
