// Sends the request of a row of the route table.
import { createHttpClient } from '../../dev/backend/apiUser.js';
import { subtractHours } from '../support/fleet.js';

/** `expiredOwner` is the fleet's own owner, after their subscription has ended. */
export const ROLES = [
  'signedOut',
  'stranger',
  'formerMember',
  'otherOwner',
  'invited',
  'member',
  'expiredOwner',
  'owner',
];

export const getCaller = (scenario, role) => scenario[role === 'expiredOwner' ? 'owner' : role];

export function getExpectedStatus({ statuses }, role) {
  return statuses[role] ?? (role === 'signedOut' ? 401 : statuses.others);
}

/** Returns a role whose request succeeds, or the owner for a row that refuses everyone. */
export const findPermittedRole = (row) =>
  ROLES.findLast((role) => role !== 'expiredOwner' && getExpectedStatus(row, role) < 300) ??
  'owner';

export const buildRequest = async (row, scenario, role) =>
  (await row.build?.(scenario, getCaller(scenario, role))) ?? {};

const toUrlText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : String(JSON.stringify(value));

/** An array in `query` repeats its parameter. */
function formatUrl(pattern, { params, query = {} }) {
  const path = pattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(toUrlText(params[name])),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, toUrlText(item)]),
  );
  return `${path}?${new URLSearchParams(pairs)}`;
}

/** `request` is `{ params, query, body, headers }`. The response's `data` is text. */
export async function sendRequest(scenario, role, route, request) {
  const { backend, owner } = scenario;
  const [method, pattern] = route.split(' ');
  const isExpired = role === 'expiredOwner';
  const setExpiry = (instant) =>
    backend.query('update entitlements set expires_at = $2 where user_id = $1', [
      owner.id,
      instant,
    ]);
  if (isExpired) await setExpiry(subtractHours(1));
  const response = await createHttpClient(backend.url, getCaller(scenario, role)?.token).request({
    method,
    url: formatUrl(pattern, request),
    data: request.body,
    headers: request.headers,
    responseType: 'text',
  });
  if (isExpired) await setExpiry(subtractHours(-24));
  return response;
}
