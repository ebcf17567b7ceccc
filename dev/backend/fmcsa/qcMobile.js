// QCMobile's side of the stand-in.
import { Router } from 'express';
import { getAuthorityCode } from './datasets.js';

export const WEB_KEY = 'stand-in-web-key';

function toCarrier(firm) {
  const getThousands = (type) => String(firm.type === type ? firm.coverageDollars / 1000 : 0);
  return {
    dotNumber: Number(firm.dotNumber),
    legalName: firm.name,
    dbaName: null,
    allowedToOperate: 'Y',
    statusCode: firm.isRegistered ? 'A' : 'I',
    bipdInsuranceOnFile: getThousands('carrier'),
    bipdRequiredAmount: '750',
    bondInsuranceOnFile: getThousands('broker'),
    cargoInsuranceOnFile: '0',
    cargoInsuranceRequired: 'u',
    oosDate: firm.rescindDate ? null : (firm.outOfServiceDate ?? null),
    safetyRating: firm.safetyRating ?? null,
  };
}

const toDocket = (firm) => ({
  prefix: 'MC',
  docketNumber: Number(firm.mc),
  dotNumber: Number(firm.dotNumber),
});

const LIST_FACTORIES = {
  'docket-numbers': (firm) => [toDocket(firm)],
  authority: (firm) => [
    {
      carrierAuthority: {
        ...toDocket(firm),
        authority: 'N',
        commonAuthorityStatus: getAuthorityCode(firm, 'carrier'),
        contractAuthorityStatus: 'N',
        brokerAuthorityStatus: getAuthorityCode(firm, 'broker'),
      },
    },
  ],
  oos: ({ outOfServiceDate }) =>
    outOfServiceDate
      ? [{ oos: { oosDate: outOfServiceDate, oosReasonDescription: 'Unpaid fine' } }]
      : [],
};

const sendContent = (response, content) =>
  response.json({ content, retrievalDate: new Date().toISOString() });

export const rejectWebKey = (response) => sendContent(response.status(404), 'Webkey not found');

/** `firms` is a Map by USDOT number. */
export function createQcMobileRouter(firms) {
  const router = Router();
  router.use(({ query }, response, next) =>
    query.webKey === WEB_KEY ? next() : rejectWebKey(response),
  );
  router.get('/docket-number/:mc', ({ params }, response) => {
    const matches = [...firms.values()].filter((firm) => firm.mc === params.mc);
    sendContent(
      response,
      matches.map((firm) => ({ carrier: toCarrier(firm) })),
    );
  });
  router.get('/:dotNumber', ({ params }, response) => {
    const firm = firms.get(params.dotNumber);
    sendContent(response, firm ? { carrier: toCarrier(firm) } : null);
  });
  router.get('/:dotNumber/:listName', ({ params }, response) => {
    const firm = firms.get(params.dotNumber);
    sendContent(response, firm ? LIST_FACTORIES[params.listName](firm) : []);
  });
  return router;
}
