import { describeReportResult, formatTime } from '@haulworthy/domain';
import { BadgeList, ListRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { formatTypeAndHeight, getVehicleIcon } from './describeVehicle.js';

function listBadges(
  { todaysInspection, isOffRoad, openDefects, unreviewedDefects },
  isCurrent,
  settings,
) {
  return [
    isOffRoad && { tone: 'danger', icon: 'ban', label: 'Off the road' },
    openDefects.length > 0 && describeReportResult(openDefects),
    unreviewedDefects.length > 0 && { tone: 'warning', label: 'Repair to review' },
    todaysInspection && {
      tone: isOffRoad ? 'muted' : 'success',
      icon: 'checkmark-circle',
      label: `Checked ${formatTime(todaysInspection.at, settings)}`,
    },
    isCurrent && !todaysInspection && { tone: 'warning', label: 'No pre-trip today' },
  ];
}

/** `status` is a result of `useVehicleStatus`. Only a current vehicle is due a pre-trip. */
export function VehicleRow({ vehicle, status, isCurrent, onPress }) {
  const { settings } = useSettings();
  return (
    <ListRow
      icon={getVehicleIcon(vehicle)}
      title={vehicle.reg}
      subtitle={formatTypeAndHeight(vehicle, settings.region)}
      onPress={onPress}
    >
      <BadgeList badges={listBadges(status, isCurrent, settings)} gap="xs" />
    </ListRow>
  );
}
