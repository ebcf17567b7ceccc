import { readAsset } from '../../assets/index.js';
import { createUser, readBody } from '../../backend/apiUser.js';
import {
  postListing,
  postMessage,
  postRequest,
  publishListing,
  putAnswer,
} from '../../backend/leases.js';

const PHOTO_NAMES = { tractor: ['truck.jpg', 'tyre.jpg'], trailer: ['trailer.jpg'] };

// The firms and people are invented. The driver has asked about the last of `listings`.
const MARKETS = {
  UK_EU: {
    firmName: 'Avon Vale Truck Hire',
    requesterName: 'Priya Nair',
    ownListing: { title: '2018 Montracon flatbed', pricePerWeek: '95.00' },
    listings: [
      { kind: 'equipment', title: 'Moffett M4 forklift', pricePerWeek: '140.00', town: 'Leeds' },
      { kind: 'rigid', title: '2020 DAF LF 18 t box', pricePerWeek: '345.00', town: 'Leicester' },
      { kind: 'trailer', title: '2021 SDC curtainsider', pricePerWeek: '115.00', town: 'Daventry' },
      {
        kind: 'tractor',
        title: '2022 DAF XF 480 6x2',
        pricePerWeek: '465.00',
        town: 'Coventry',
        verified: true,
      },
    ],
  },
  US: {
    firmName: 'Trinity Fork Leasing',
    requesterName: 'Dana Whitfield',
    ownListing: { title: '2017 Fontaine 48 ft flatbed', pricePerWeek: '175.00' },
    listings: [
      { kind: 'equipment', title: 'Tarp and chain kit', pricePerWeek: '45.00', town: 'Waco, TX' },
      {
        kind: 'rigid',
        title: '2020 Hino 268 box truck',
        pricePerWeek: '590.00',
        town: 'Tyler, TX',
      },
      {
        kind: 'trailer',
        title: '2021 Utility 53 ft dry van',
        pricePerWeek: '190.00',
        town: 'Irving, TX',
      },
      {
        kind: 'tractor',
        title: '2022 Volvo VNL 760',
        pricePerWeek: '825.00',
        town: 'Fort Worth, TX',
        verified: true,
      },
    ],
  },
};
const DESCRIPTION = 'Servicing included. Four weeks minimum, with two weeks as a deposit.';

const uploadPhotos = (owner, kind) =>
  Promise.all((PHOTO_NAMES[kind] ?? []).map((name) => owner.uploadFile(readAsset(name))));

async function seedMarket(backend, otherUser, driver) {
  const { region, currency, name, company } = driver.settings;
  const { firmName, requesterName, ownListing, listings } = MARKETS[region];

  const driverFields = { region, currency, town: driver.base.name, ownerName: company };
  const driverListing = await publishListing(backend, driver, {
    ...driverFields,
    ...ownListing,
    kind: 'trailer',
  });
  await postListing(driver, {
    ...driverFields,
    kind: 'equipment',
    title: 'Set of six winter wheels',
    photoIds: [await driver.uploadFile(readAsset('tyre.jpg'))],
    pricePerWeek: '35.00',
  });
  await postRequest(otherUser, driverListing, {
    requesterName,
    body: 'Could I have it for six weeks from the 1st? I can collect.',
  });

  const firmListings = [];
  for (const fields of listings) {
    const photoIds = await uploadPhotos(otherUser, fields.kind);
    const firmFields = {
      region,
      currency,
      photoIds,
      ownerName: firmName,
      description: DESCRIPTION,
    };
    firmListings.push(await publishListing(backend, otherUser, { ...firmFields, ...fields }));
  }
  const conversationId = await postRequest(driver, firmListings.at(-1), { requesterName: name });
  readBody(await putAnswer(otherUser, conversationId, 'accepted'));
  readBody(
    await postMessage(otherUser, conversationId, 'It is. Come and see it any day before 6.'),
  );
}

export async function seedFeature({ backend, ukDriver, usDriver }) {
  const otherUser = await createUser(backend, { email: 'hire@example.com' });
  await Promise.all([ukDriver, usDriver].map((driver) => seedMarket(backend, otherUser, driver)));
}
