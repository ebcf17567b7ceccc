// The firms and their numbers are invented.
import { addDays } from '@haulworthy/domain';

export const SAMPLE_CARRIER_DOT_NUMBER = '9900100';

/** Returns the plain date `dayCount` days from now. */
export const getDateInDays = (dayCount) => addDays(new Date().toISOString(), dayCount);

/**
 * Returns a firm in good standing, with `fields` over it. `system` is "motus" or "legacy". The
 * optional fields are reinstatementDate, cancellationDate, suspensionDate, outOfServiceDate,
 * rescindDate, safetyRating (S, C or U) and priorRevokedDotNumber.
 */
export const createFirm = ({ dotNumber, type = 'carrier', ...fields }) => ({
  dotNumber,
  type,
  mc: dotNumber.slice(1),
  name: `FIRM ${dotNumber} LLC`,
  system: 'motus',
  isRegistered: true,
  isAuthorized: true,
  grantDate: '2019-03-12',
  coverageDollars: type === 'broker' ? 75_000 : 1_000_000,
  insurer: type === 'broker' ? 'Harrow Point Surety' : 'Prairie Mutual Casualty',
  phone: `214555${dotNumber.slice(-4)}`,
  email: `office@firm${dotNumber}.example`,
  street: `${Number(dotNumber.slice(-4))} DEPOT RD`,
  city: 'DALLAS',
  state: 'TX',
  zip: '75212',
  ...fields,
});

export const createSampleFirms = () => [
  { dotNumber: SAMPLE_CARRIER_DOT_NUMBER, name: 'DELGADO FREIGHT LLC', safetyRating: 'S' },
  ...[
    {
      dotNumber: '9900101',
      name: 'REDBUD LOGISTICS INC',
      email: 'loads@redbud.example',
      grantDate: '2011-06-20',
    },
    { dotNumber: '9900102', name: 'LONE MESA FREIGHT LLC', email: 'ops@lonemesa.example' },
    {
      dotNumber: '9900103',
      name: 'COTTONWOOD BROKERAGE LLC',
      email: 'desk@cottonwood.example',
      system: 'legacy',
    },
    {
      dotNumber: '9900104',
      name: 'THREE RIVERS TRANSPORT INC',
      email: 'dispatch@threerivers.example',
      reinstatementDate: getDateInDays(-70),
      cancellationDate: getDateInDays(19),
    },
    {
      dotNumber: '9900105',
      name: 'BLUESTEM CARGO LLC',
      email: 'loads@bluestem.example',
      grantDate: getDateInDays(-95),
      priorRevokedDotNumber: '9900106',
      phone: '2145550106',
    },
    {
      dotNumber: '9900106',
      name: 'SWITCHGRASS EXPRESS LLC',
      isAuthorized: false,
      coverageDollars: 0,
    },
  ].map((broker) => ({ ...broker, type: 'broker' })),
];
