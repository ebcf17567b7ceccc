const TODAY = '2027-03-10';
export const NOW = `${TODAY}T15:00:00.000Z`;

export const LIABILITY = {
  kind: 'liability',
  isOnFile: true,
  amount: '1000000.00',
  requiredAmount: '750000.00',
};
export const BOND = {
  kind: 'bond',
  isOnFile: true,
  amount: '75000.00',
  requiredAmount: '75000.00',
};

export const createAuthority = (fields) => ({
  docket: 'MC123456',
  type: 'carrier',
  status: 'active',
  source: 'motus',
  asOf: TODAY,
  grantDate: '2019-03-12',
  coverages: [LIABILITY],
  ...fields,
});

export const createSnapshot = ({ registration, ...fields } = {}) => ({
  dotNumber: '1234567',
  asOf: TODAY,
  registration: {
    source: 'census',
    asOf: TODAY,
    name: 'ACME LLC',
    status: 'active',
    phone: '2145550100',
    email: 'loads@acme.example',
    ...registration,
  },
  dockets: ['MC123456'],
  authorities: [createAuthority()],
  outOfServiceOrders: [],
  liftedOrderDates: [],
  contactChanges: [],
  ...fields,
});
