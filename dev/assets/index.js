import { readFileSync } from 'node:fs';

/** Reads a drawn sample picture. Commands and tests run from the repository root. */
export const readAsset = (fileName) => readFileSync(`dev/assets/${fileName}`);
