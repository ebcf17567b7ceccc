import { convertDistance } from '@haulworthy/domain';
import { sumBy } from 'es-toolkit';

const WORKDAYS_BETWEEN_SNAPSHOTS = 3;

// By the number of snapshots that follow. The last fault is the one that the fake truck reports.
const FAULT_EVENTS = {
  5: { trigger: 'new_code', codes: ['SPN 111 FMI 17'], lamps: ['amber_warning'], coolantC: 99 },
  4: { trigger: 'code_gone' },
  0: { trigger: 'new_code', codes: ['SPN 3226 FMI 2'], lamps: ['amber_warning'] },
};

export async function seedFeature({ usDriver: { truck, workdays, pushRecords } }) {
  const newestFirst = workdays.toReversed();
  const snapshots = newestFirst.flatMap(({ start }, age) => {
    if (age % WORKDAYS_BETWEEN_SNAPSHOTS !== 0) return [];
    const milesSince = sumBy(newestFirst.slice(1, age + 1), ({ lane }) => lane.miles * 2);
    return {
      vehicleId: truck.id,
      at: start,
      trigger: 'manual',
      rpm: 640 + (age % 4) * 8,
      coolantC: 86 + (age % 4),
      fuelPct: 92 - ((age * 17) % 55),
      defPct: 46 + ((age * 11) % 50),
      batteryV: (138 + (age % 4)) / 10,
      odometer: convertDistance(truck.odometer - milesSince, 'mi', 'km')
        .round(1)
        .toNumber(),
      odometerUnit: 'km',
      codes: [],
      lamps: [],
      ...FAULT_EVENTS[age / WORKDAYS_BETWEEN_SNAPSHOTS],
    };
  });
  await pushRecords('obdSnapshots', snapshots);
}
