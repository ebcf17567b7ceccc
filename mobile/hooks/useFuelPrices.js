import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { round } from 'es-toolkit';
import { getFuelPrices, postFuelPrice } from '../api/fuelPrices.js';
import { useDatabase } from '../context/database.js';

/** Returns a query of `{ stations, averages }`. The server gets the position to about 1 km. */
export function useFuelPrices({ lat, lng }) {
  const { api } = useDatabase();
  const position = { lat: round(lat, 2), lng: round(lng, 2) };
  return useQuery({
    queryKey: ['fuelPrices', position],
    queryFn: () => getFuelPrices(api, position),
    placeholderData: keepPreviousData,
  });
}

/** Returns a function that sends `{ placeId, currency, price }`. */
export function usePumpPriceReport() {
  const { api } = useDatabase();
  const queryClient = useQueryClient();
  return async function reportPumpPrice(report) {
    await postFuelPrice(api, report);
    queryClient.invalidateQueries({ queryKey: ['fuelPrices'] });
  };
}
