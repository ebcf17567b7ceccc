// Compiles the production entry to Hermes bytecode, and fails if a bundle holds a dev module.
import { readFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { runExpo } from './processes.js';

const PLATFORMS = ['android', 'ios'];
const DEV_MODULE_PATTERN = /^\/(dev|tests)\/|@haulworthy\/dev/;

const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
const env = { API_URL: 'https://api.example.com' };
const exitCode = await runExpo('mobile', ['export', ...platformOptions, '--source-maps'], { env });
if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);

for (const platform of PLATFORMS) {
  const [mapPath] = await glob(`mobile/dist/_expo/static/js/${platform}/*.hbc.map`);
  const { sources } = JSON.parse(await readFile(mapPath, 'utf8'));
  // The pattern assumes that paths start at the repository root.
  if (!sources.includes('/mobile/App.js'))
    throw new Error(`${mapPath} does not list /mobile/App.js.`);
  const devModules = sources.filter((source) => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0)
    throw new Error(`The ${platform} bundle holds: ${devModules.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
