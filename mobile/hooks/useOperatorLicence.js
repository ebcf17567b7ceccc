import {
  OPERATOR_LICENCE_SOURCE_KEY,
  SINGLETON_ID,
  toOperatorLicenceDeadline,
} from '@haulworthy/domain';
import { useDatabase } from '../context/database.js';
import { useDeadlines } from './useDeadlines.js';
import { useRecords } from './useRecords.js';

export function useOperatorLicence() {
  const { records } = useDatabase();
  const { setSourcedDeadline } = useDeadlines();
  const [licence] = useRecords('operatorLicences');

  async function saveLicence(fields) {
    await setSourcedDeadline(OPERATOR_LICENCE_SOURCE_KEY, toOperatorLicenceDeadline(fields));
    await records.update('operatorLicences', SINGLETON_ID, () => fields);
  }

  return { licence, saveLicence };
}
