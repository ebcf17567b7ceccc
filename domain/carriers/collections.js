import { brokerRatingSchema, operatorLicenceSchema } from './schemas.js';

export const carrierCollections = [
  { name: 'operatorLicences', label: 'Operator licence', schema: operatorLicenceSchema },
  {
    name: 'brokerRatings',
    label: 'Broker ratings',
    schema: brokerRatingSchema,
    partitionField: 'jobCreatedAt',
  },
];
