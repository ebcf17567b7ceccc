import { findOdometerAnomaly, formatOdometer, parseOdometer } from '@haulworthy/domain';
import { useConfirm } from '../../../components/modal/ConfirmProvider.js';
import { useAdapters } from '../../../context/adapters.js';

const ANOMALY_TEXTS = { lower: 'lower than', higher: 'far above' };

/** Returns a function that resolves to true if the draft's odometer is plausible or confirmed. */
export function useOdometerConfirmation(lastReading) {
  const { clock } = useAdapters();
  const confirm = useConfirm();
  return async ({ odometerText }) => {
    const { value: odometer } = parseOdometer(odometerText);
    const anomaly = findOdometerAnomaly(odometer, lastReading, clock.getNow());
    if (!anomaly) return true;
    return confirm({
      title: 'Check the odometer',
      message: `${formatOdometer({ ...lastReading, odometer })} is ${ANOMALY_TEXTS[anomaly]} the last reading, ${formatOdometer(lastReading)}.`,
      confirmLabel: 'Keep this reading',
      cancelLabel: 'Change it',
      isDestructive: true,
    });
  };
}
