// QCMobile answers for one firm at a time. A bad key is a 404, which `getJson` throws.
import { uniq } from 'es-toolkit';
import { buildCoverages } from './coverages.js';
import { convertThousands, parseAuthorityType, parseDate, parseStatusCodes } from './formats.js';
import { createJsonClient, FmcsaError } from './http.js';
import { readQcMobileRegistration } from './registration.js';

const getDocket = ({ prefix, docketNumber }) => `${prefix}${docketNumber}`;

// `allowedToOperate` and `carrierAuthority.authority` are not read: neither tells the authority.
function readAuthorities(docket, statuses, carrier, today) {
  const statusCodes = {
    carrier: [statuses.commonAuthorityStatus, statuses.contractAuthorityStatus],
    broker: [statuses.brokerAuthorityStatus],
  };
  const isOnFile = (text) => (text ? Number(text) > 0 : undefined);
  const totals = {
    liabilityDollars: convertThousands(carrier.bipdInsuranceOnFile),
    requiredDollars: convertThousands(carrier.bipdRequiredAmount),
    isCargoRequired: carrier.cargoInsuranceRequired === 'Y',
    hasCargo: isOnFile(carrier.cargoInsuranceOnFile),
    hasBond: isOnFile(carrier.bondInsuranceOnFile),
  };
  return Object.entries(statusCodes).flatMap(([description, codes]) => {
    const status = parseStatusCodes(codes);
    if (!status) return [];
    const type = parseAuthorityType(docket, description);
    const coverages = buildCoverages(type, totals);
    return { docket, type, status, source: 'qcMobile', asOf: today, coverages };
  });
}

export function createQcMobileClient({ qcMobileUrl, webKey, timeoutMs, retryDelayMs }, signal) {
  const getJson = createJsonClient({
    serviceName: 'QCMobile',
    baseUrl: qcMobileUrl,
    timeoutMs,
    retryDelayMs,
    signal,
  });

  async function getContent(path) {
    const { content } = await getJson(`/qc/services/carriers/${path}`, { webKey });
    if (typeof content !== 'object') throw new FmcsaError('QCMobile answered without a record.');
    return content;
  }

  async function getList(path) {
    const content = (await getContent(path)) ?? [];
    if (!Array.isArray(content)) throw new FmcsaError('QCMobile answered without a list.');
    return content;
  }

  /** The list also holds lifted orders, so only `oosDate` says that one is in force. */
  async function fetchOutOfServiceOrders({ dotNumber, oosDate }) {
    if (!oosDate) return [];
    const order = (await getList(`${dotNumber}/oos`)).find(({ oos }) => oos.oosDate === oosDate);
    return [{ date: parseDate(oosDate), reason: order?.oos.oosReasonDescription }];
  }

  /** The carrier's own statuses name no docket, so they serve only a firm that has one docket. */
  async function fetchAuthorities(carrier, dockets, today) {
    const items = await getList(`${carrier.dotNumber}/authority`);
    if (items.length === 0 && dockets.length === 1)
      return readAuthorities(dockets[0], carrier, carrier, today);
    return items.flatMap(({ carrierAuthority }) =>
      readAuthorities(getDocket(carrierAuthority), carrierAuthority, carrier, today),
    );
  }

  /** Returns `{ registration, authorities, outOfServiceOrders }`, or undefined for an unknown firm. */
  async function fetchFirm({ dotNumber, dockets }, today) {
    const carrier = (await getContent(dotNumber))?.carrier;
    if (!carrier) return undefined;
    return {
      registration: readQcMobileRegistration(carrier, today),
      authorities: await fetchAuthorities(carrier, dockets, today),
      outOfServiceOrders: await fetchOutOfServiceOrders(carrier),
    };
  }

  /** The search ignores the prefix, so it also returns the holders of FF and MX dockets. */
  async function findDotNumber(mc) {
    const matches = await getList(`docket-number/${mc}`);
    for (const dotNumber of uniq(matches.map(({ carrier }) => String(carrier.dotNumber)))) {
      const dockets = await getList(`${dotNumber}/docket-numbers`);
      if (dockets.map(getDocket).includes(`MC${mc}`)) return dotNumber;
    }
    return undefined;
  }

  return { fetchFirm, findDotNumber };
}
