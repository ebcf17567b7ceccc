import { useAdapters } from '../context/adapters.js';
import { useDatabase } from '../context/database.js';
import { useRecordRange, useRecords } from './useRecords.js';

/** `rating` is the user's rating of the broker that `job` names now, or undefined. */
export function useBrokerRating({ id, brokerMc, createdAt }) {
  const { clock } = useAdapters();
  const { records } = useDatabase();
  const { isLoading } = useRecordRange('brokerRatings', { from: createdAt, to: createdAt });
  const ratings = useRecords('brokerRatings');

  const saveRating = ({ paid, daysToPay }) =>
    records.save('brokerRatings', {
      id,
      mc: brokerMc,
      jobCreatedAt: createdAt,
      paid,
      daysToPay,
      at: clock.getNow(),
    });

  return {
    rating: ratings.find((rating) => rating.id === id && rating.mc === brokerMc),
    isLoading,
    saveRating,
  };
}
