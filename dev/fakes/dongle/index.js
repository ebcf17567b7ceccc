// A BLE dongle at the level of bytes: packets, echo, the prompt, interruption and faults.
import { chunk } from 'es-toolkit';
import { createDefaultSettings, runCommand } from './interpreter.js';

const MAX_PACKET_SIZE = 20;
const NOISE_LINES = ['\xfc\xff#', '41 0C 0', '7E8 04 41 0C FF FF <DATA ERROR'];

/**
 * Each entry of `faults` injects a fault into one response, in order:
 * - disconnect: the link drops in mid-response
 * - no_data: the response is NO DATA
 * - noise: the response has garbled lines and NUL bytes
 * - slow: the response takes `slowResponseMs`
 * - reset: the dongle restarts after a voltage drop
 * - freeze: the dongle answers nothing until it is connected again
 */
export function createFakeDongle({ id, name, vehicle, hasJ1939 = true }) {
  const dongle = {
    id,
    name,
    vehicle,
    hasJ1939,
    isInRange: true,
    isConnected: false,
    packetSize: MAX_PACKET_SIZE,
    slowResponseMs: 1500,
    faults: [],
    commands: [],
    transmittedRequests: [],
    settings: createDefaultSettings(),
    connect: (listeners) => openConnection(dongle, listeners),
  };
  return dongle;
}

function listResponseLines(dongle, command, fault) {
  if (fault === 'no_data') return ['NO DATA'];
  if (fault === 'reset') {
    dongle.settings = createDefaultSettings();
    return ['LV RESET'];
  }
  const lines = runCommand(dongle, command);
  if (fault !== 'noise' || !lines) return lines;
  return [...NOISE_LINES, ...lines.map((line) => line.replace(/./, '$&\0'))];
}

function openConnection(dongle, { onData, onDisconnect }) {
  let state = 'idle';
  let input = '';
  let responseTimer;
  dongle.isConnected = true;

  async function disconnect() {
    if (state === 'closed') return;
    state = 'closed';
    dongle.isConnected = false;
    clearTimeout(responseTimer);
    onDisconnect();
  }

  function sendPackets(text) {
    for (const packet of chunk([...text], dongle.packetSize)) onData(packet.join(''));
  }

  function scheduleResponse(lines, fault) {
    const text = [...lines, '', '>'].join(dongle.settings.addsLineFeeds ? '\r\n' : '\r');
    function sendResponse() {
      state = 'idle';
      sendPackets(fault === 'disconnect' ? text.slice(0, text.length / 2) : text);
      if (fault === 'disconnect') disconnect();
    }
    clearTimeout(responseTimer);
    responseTimer = setTimeout(sendResponse, fault === 'slow' ? dongle.slowResponseMs : 0);
  }

  function startCommand() {
    // A bare carriage return repeats the last command.
    const command = input.trim() || dongle.commands.at(-1);
    const fault = dongle.faults.shift();
    dongle.commands.push(command);
    input = '';
    state = fault === 'freeze' ? 'frozen' : 'busy';
    if (state === 'frozen') return;
    if (dongle.settings.echoes) sendPackets(`${command}\r`);
    const lines = listResponseLines(dongle, command, fault);
    if (lines) scheduleResponse(lines, fault);
  }

  function receiveCharacter(character) {
    if (state === 'frozen') return;
    if (state === 'busy') scheduleResponse(['STOPPED']);
    else if (character === '\r') startCommand();
    else input += character;
  }

  async function write(text) {
    if (state === 'closed') throw new Error(`Device ${dongle.id} is not connected.`);
    if (text.length > MAX_PACKET_SIZE) {
      throw new Error(`A write has ${text.length} bytes; the limit is ${MAX_PACKET_SIZE}.`);
    }
    [...text].forEach(receiveCharacter);
  }

  return { write, disconnect };
}
