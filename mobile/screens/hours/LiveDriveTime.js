import { DriveTimeLeft } from '../../components/hours/DriveTimeLeft.js';
import { useHours } from '../../hooks/useHours.js';

export function LiveDriveTime() {
  return <DriveTimeLeft remainingTimes={useHours().remainingTimes} />;
}
