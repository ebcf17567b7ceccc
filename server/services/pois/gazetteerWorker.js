import { parentPort } from 'node:worker_threads';
import { encodeGazetteer, REGIONS } from '@haulworthy/domain';
import { loadTowns } from '../../importers/towns.js';

const entries = REGIONS.map((region) => [region, encodeGazetteer(loadTowns(region))]);
parentPort.postMessage(Object.fromEntries(entries));
