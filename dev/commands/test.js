// Usage: npm test [-- <path>...] [--jest-option=value]
// Tests that need React Native run in Jest, on both platform presets; the rest in Node's runner.
import { availableParallelism } from 'node:os';
import { relative, resolve } from 'node:path';
import { clamp, difference, intersection, partition } from 'es-toolkit';
import { glob } from 'tinyglobby';
import { JEST_TEST_PATTERNS } from '../../jest.config.js';
import { resolveModule, runNode } from './processes.js';

// A test file's server opens up to 20 connections, and PostgreSQL allows 100 by default.
const WORKER_COUNT = clamp(availableParallelism() - 1, 1, 4);

const findFiles = (patterns) => glob(patterns, { ignore: '**/node_modules/**' });

const [jestOptions, paths] = partition(process.argv.slice(2), (argument) =>
  argument.startsWith('-'),
);
const isSelected = (file) =>
  paths.length === 0 || paths.some((path) => !relative(resolve(path), file).startsWith('..'));

const files = (await findFiles('**/*.test.js')).filter(isSelected).sort();
if (files.length === 0) throw new Error(`No test file matches: ${paths.join(' ')}`);
const jestFiles = intersection(files, await findFiles(JEST_TEST_PATTERNS));
const nodeFiles = difference(files, jestFiles);

const exitCodes = [];
if (nodeFiles.length > 0)
  exitCodes.push(
    await runNode([
      '--test',
      '--test-reporter=spec',
      `--test-concurrency=${WORKER_COUNT}`,
      ...nodeFiles,
    ]),
  );
if (jestFiles.length > 0) {
  exitCodes.push(
    await runNode([
      resolveModule('jest/bin/jest'),
      `--maxWorkers=${WORKER_COUNT}`,
      '--runTestsByPath',
      ...jestFiles,
      ...jestOptions,
    ]),
  );
}
process.exitCode = Math.max(...exitCodes);
