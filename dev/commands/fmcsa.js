// Usage: npm run fmcsa -- <USDOT number> <change>
// Changes a record in the FMCSA stand-in of a running `npm run dev`.
import { parseFmcsaNumber } from '@haulworthy/domain';
import { createHttpClient } from '../backend/apiUser.js';
import { createFirm, createSampleFirms, getDateInDays } from '../backend/fmcsa/firms.js';
import { DEV_FMCSA_PORT } from '../entry/ports.js';

const listChanges = (firm) => ({
  revoke: { isAuthorized: false },
  suspend: { suspensionDate: getDateInDays(30) },
  'cancel-insurance': { cancellationDate: getDateInDays(30) },
  'remove-insurance': { coverageDollars: 0 },
  'out-of-service': { outOfServiceDate: getDateInDays(-1), rescindDate: null },
  'downgrade-rating': { safetyRating: 'C' },
  'change-phone': { phone: '4695550199' },
  restore: {
    cancellationDate: null,
    suspensionDate: null,
    rescindDate: getDateInDays(0),
    safetyRating: 'S',
    ...firm,
  },
});

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const [numberText = '', changeName] = process.argv.slice(2);
const firms = createSampleFirms().map(createFirm);
const firm = firms.find(
  ({ dotNumber }) => dotNumber === parseFmcsaNumber(numberText, 'dot')?.digits,
);
const changes = listChanges(firm);
if (!firm || !Object.hasOwn(changes, changeName)) {
  exitWithError(
    [
      'Usage: npm run fmcsa -- <USDOT number> <change>',
      `Changes: ${Object.keys(changes).join(', ')}`,
      ...firms.map(
        ({ dotNumber, mc, name, type }) => `  ${dotNumber}  MC ${mc}  ${name} (${type})`,
      ),
    ].join('\n'),
  );
}

const response = await createHttpClient(`http://127.0.0.1:${DEV_FMCSA_PORT}`)
  .patch(`/firms/${firm.dotNumber}`, changes[changeName])
  .catch(() =>
    exitWithError(`Nothing answers on port ${DEV_FMCSA_PORT}. Start npm run dev first.`),
  );
if (response.status !== 200) exitWithError(`The stand-in answered HTTP ${response.status}.`);
console.log(`Applied ${changeName} to ${firm.name}. npm run dev prints any push that it caused.`);
