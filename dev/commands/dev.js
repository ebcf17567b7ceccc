// Usage: npm run dev [-- --reset] [Expo options, such as --dev-client]
import { rm } from 'node:fs/promises';
import { TEST_PASSWORD } from '../backend/apiUser.js';
import { dropDatabase, ensureDatabase } from '../backend/databases.js';
import { startBackend } from '../backend/index.js';
import { importPoiDirectory } from '../backend/places.js';
import { DEV_API_PORT, DEV_FMCSA_PORT, EXPO_PORT } from '../entry/ports.js';
import { seedBackend, TEST_LOGINS } from '../seed/index.js';
import { runExpo } from './processes.js';

const DATABASE_NAME = 'haulworthy_dev';
const FILES_DIRECTORY = '.data/dev-files';

const printMail = ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n${text}`);
const printPush = ({ title, body }) => console.log(`\nPush: ${title}\n${body}`);

async function startDevBackend(shouldReset) {
  if (shouldReset) {
    await dropDatabase(DATABASE_NAME);
    await rm(FILES_DIRECTORY, { recursive: true, force: true });
  }
  const DATABASE_URL = await ensureDatabase(DATABASE_NAME);
  const variables = {
    DATABASE_URL,
    FILES_DIRECTORY,
    HOST: '0.0.0.0',
    PORT: DEV_API_PORT,
    RATE_LIMIT_MULTIPLIER: '10',
  };
  const backend = await startBackend(variables, {
    onMail: printMail,
    onPush: printPush,
    fmcsaPort: DEV_FMCSA_PORT,
  });
  const users = await backend.query('select id from users limit 1');
  if (users.length === 0) {
    console.log('Seeding the dev database...');
    await seedBackend(backend);
  } else if (process.env.POI_DIRECTORY) {
    await importPoiDirectory(backend, process.env.POI_DIRECTORY);
  }
  return backend;
}

const options = process.argv.slice(2);
const backend = await startDevBackend(options.includes('--reset')).catch((error) => {
  console.error(error.message);
  process.exit(1);
});

console.log(`\nServer   ${backend.url}\nPreview  http://localhost:${EXPO_PORT}`);
console.log(`\nTest logins, password ${TEST_PASSWORD}:`);
for (const { email, description } of TEST_LOGINS)
  console.log(`  ${email.padEnd(20)}${description}`);
console.log();

const expoOptions = options.filter((option) => option !== '--reset');
if (!expoOptions.includes('--dev-client')) expoOptions.push('--go');
process.exitCode = await runExpo('dev', ['start', '--port', EXPO_PORT, ...expoOptions]);
await backend.stop();
