import { BILLING_PERIODS, isPlainDate, PAID_TIERS } from '@haulworthy/domain';
import { Argument, Option } from 'commander';
import { DateTime } from 'luxon';
import {
  expireEntitlement,
  extendEntitlement,
  listEntitlements,
} from '../repositories/entitlements.js';
import { findUserByEmail } from '../repositories/users.js';
import { createAction } from './action.js';

const createTierArgument = () => new Argument('<tier>').choices(PAID_TIERS);

async function getUser(pool, email) {
  const user = await findUserByEmail(pool, email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the email ${email}.`);
  return user;
}

function calculateExpiry({ period, until }) {
  if (until === undefined)
    return DateTime.utc()
      .plus({ [period]: 1 })
      .toISO();
  if (!isPlainDate(until)) throw new Error(`--until must be a date as YYYY-MM-DD, not "${until}".`);
  const expiry = DateTime.fromISO(until, { zone: 'utc' }).endOf('day');
  if (expiry < DateTime.utc()) throw new Error(`--until ${until} is in the past.`);
  return expiry.toISO();
}

async function grantTier({ pool }, email, tier, options) {
  const expiresAt = calculateExpiry(options);
  const user = await getUser(pool, email);
  const { period } = options;
  await extendEntitlement(pool, user.id, { tier, period, expiresAt, source: 'operator' });
  const entitlements = await listEntitlements(pool, user.id);
  const storedEntitlement = entitlements.find((entitlement) => entitlement.tier === tier);
  console.log(`${user.email} has ${tier} until ${storedEntitlement.expiresAt}.`);
}

async function revokeTier({ pool }, email, tier) {
  const user = await getUser(pool, email);
  const wasActive = await expireEntitlement(pool, user.id, tier);
  if (!wasActive) throw new Error(`${user.email} has no active ${tier} entitlement.`);
  console.log(`Revoked ${tier} from ${user.email}.`);
}

export function addEntitlementCommands(program) {
  program
    .command('grant-tier')
    .description('grant a paid tier; an entitlement that expires later is kept')
    .argument('<email>')
    .addArgument(createTierArgument())
    .addOption(
      new Option('--period <period>', 'duration from now')
        .choices(BILLING_PERIODS)
        .default('month'),
    )
    .option('--until <date>', 'last day in UTC, as YYYY-MM-DD, instead of one period')
    .action(createAction(grantTier));

  program
    .command('revoke-tier')
    .description('end a paid tier now; its data stays readable')
    .argument('<email>')
    .addArgument(createTierArgument())
    .action(createAction(revokeTier));
}
