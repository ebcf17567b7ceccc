import { noop } from 'es-toolkit';
import express from 'express';
import { isDataset, listFirmRows, runQuery } from './fmcsa/datasets.js';
import { createFirm, createSampleFirms } from './fmcsa/firms.js';
import { createQcMobileRouter, rejectWebKey, WEB_KEY } from './fmcsa/qcMobile.js';
import { listenOnLoopback } from './listen.js';

const FAULTS = {
  maintenancePage: (response) => response.send('<title>FMCSA System Maintenance Page</title>'),
  badKey: rejectWebKey,
  throttled: (response) => response.status(429).json({ message: 'Too many requests' }),
  queryRunning: (response) => response.status(202).json([]),
  serverError: (response) => response.sendStatus(500),
  missingRows: (response) => response.json([]),
  droppedConnection: (response) => response.destroy(),
  noResponse: noop,
};

/** FMCSA's open datasets and QCMobile on the loopback `port`, with invented firms. */
export async function startFmcsaServer(port) {
  const firms = new Map();
  const rowCache = new Map();
  const requests = [];
  let fault;
  let commandListener = noop;

  /** Adds a firm, or changes the one with `fields.dotNumber`. `createFirm` lists the fields. */
  function putFirm(fields) {
    firms.set(fields.dotNumber, createFirm({ ...firms.get(fields.dotNumber), ...fields }));
    rowCache.clear();
    return firms.get(fields.dotNumber);
  }

  function listRows(datasetId) {
    if (!rowCache.has(datasetId)) {
      rowCache.set(
        datasetId,
        [...firms.values()].flatMap((firm) => listFirmRows(datasetId, firm)),
      );
    }
    return rowCache.get(datasetId);
  }

  const app = express();
  app.patch(
    '/firms/:dotNumber',
    express.json(),
    async ({ params: { dotNumber }, body }, response) => {
      if (!firms.has(dotNumber)) return response.sendStatus(404);
      const firm = putFirm({ ...body, dotNumber });
      await commandListener(dotNumber);
      return response.json(firm);
    },
  );
  app.use(({ path, query }, response, next) => {
    requests.push({ path, query });
    if (!fault || fault.requestCount === 0 || !path.includes(fault.pathPart)) return next();
    fault.requestCount -= 1;
    return FAULTS[fault.name](response);
  });
  app.use('/qc/services/carriers', createQcMobileRouter(firms));
  app.get('/resource/:datasetId.json', ({ params: { datasetId }, query }, response) => {
    if (!isDataset(datasetId)) return response.sendStatus(404);
    const rows = runQuery(datasetId, listRows(datasetId), query);
    return rows
      ? response.json(rows)
      : response.status(400).json({ message: 'Invalid SoQL query' });
  });
  createSampleFirms().forEach(putFirm);
  const { url, stop } = await listenOnLoopback(app, port);

  return {
    environment: {
      FMCSA_DATASETS_URL: url,
      FMCSA_QCMOBILE_URL: url,
      FMCSA_WEB_KEY: WEB_KEY,
      FMCSA_RETRY_DELAY_MS: '5',
    },
    stop,
    putFirm,
    /** Answers `requestCount` requests whose path has `pathPart` with a key of FAULTS, or with none. */
    setFault(name, { pathPart = '/', requestCount = Infinity } = {}) {
      fault = name && { name, pathPart, requestCount };
    },
    /** Returns `{ path, query }` of each request since the previous call. */
    takeRequests: () => requests.splice(0),
    /** `listener(dotNumber)` runs after each change made with `npm run fmcsa`. */
    setCommandListener(listener) {
      commandListener = listener;
    },
  };
}
