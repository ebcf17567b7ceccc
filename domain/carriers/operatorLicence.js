export const OPERATOR_LICENCE_SOURCE_KEY = 'carrier/operator-licence';

export const toOperatorLicenceDeadline = ({ continuationDate }) => ({
  type: 'DOT',
  presetCode: 'o_licence',
  dueDate: continuationDate,
});
