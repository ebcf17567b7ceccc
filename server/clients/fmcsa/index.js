import { chunk, compact } from 'es-toolkit';
import { createDatasetsClient } from './datasets.js';
import { createQcMobileClient } from './qcMobile.js';
import { buildSnapshot, listDockets } from './snapshot.js';

export { FmcsaError } from './http.js';

/** More USDOT numbers would make the URL of a dataset query too long. */
export const MAX_BATCH_SIZE = 100;
const QC_MOBILE_CONCURRENCY = 4;

/**
 * Reads the open datasets, and asks QCMobile, if `config` has it, about firms that Motus lacks.
 * Each function throws FmcsaError when it gets no usable answer, or when `signal` has aborted.
 */
export function createFmcsaClient(config, logger, signal) {
  const datasets = createDatasetsClient(config, signal);
  const qcMobile = config.qcMobileUrl ? createQcMobileClient(config, signal) : undefined;

  /** Returns `{ qcMobileFirms, error }`: a Map by USDOT number, and the latest failure, if any. */
  async function fetchQcMobileFirms(firms, today) {
    const qcMobileFirms = new Map();
    let error;
    for (const group of chunk(qcMobile ? firms : [], QC_MOBILE_CONCURRENCY)) {
      const results = await Promise.allSettled(
        group.map(async ({ dotNumber, rows }) => {
          const firm = await qcMobile.fetchFirm({ dotNumber, dockets: listDockets(rows) }, today);
          qcMobileFirms.set(dotNumber, firm);
        }),
      );
      const failures = results.filter(({ status }) => status === 'rejected');
      error = failures[0]?.reason ?? error;
      if (failures.length === group.length) break;
    }
    if (error) logger.warn({ error }, 'QCMobile failed. HTTP 404 means a wrong FMCSA_WEB_KEY.');
    return { qcMobileFirms, error };
  }

  /** Returns the snapshots of those of `dotNumbers`, at most MAX_BATCH_SIZE, that FMCSA knows. */
  async function fetchSnapshots(dotNumbers, today) {
    const firms = await datasets.fetchFirms(dotNumbers);
    const firmsOutsideMotus = firms.filter(({ rows }) => rows.motusCarriers.length === 0);
    const { qcMobileFirms, error } = await fetchQcMobileFirms(firmsOutsideMotus, today);
    const snapshots = compact(
      firms.map((firm) =>
        buildSnapshot({ ...firm, qcMobileFirm: qcMobileFirms.get(firm.dotNumber), today }),
      ),
    );
    // An empty result means "no such firm" only if every source has answered.
    if (error && snapshots.length === 0) throw error;
    return snapshots;
  }

  return {
    fetchSnapshots,
    findDotNumber: async (mc) => (await datasets.findDotNumber(mc)) ?? qcMobile?.findDotNumber(mc),
    listSharedContacts: datasets.listSharedContacts,
    /** Returns a client whose requests, all together, end `timeoutMs` from now. */
    withTimeout: (timeoutMs) => createFmcsaClient(config, logger, AbortSignal.timeout(timeoutMs)),
  };
}
