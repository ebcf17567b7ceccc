import { DAY_MS } from '@haulworthy/domain';
import { ListRow } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';
import { InfringementsCard } from './InfringementsCard.js';

const RECENT_DAY_COUNT = 28;

export function RecentInfringements() {
  const { settings } = useSettings();
  const { infringements, now } = useHours();
  const recent = infringements
    .filter(({ at }) => Date.parse(now) - Date.parse(at) <= RECENT_DAY_COUNT * DAY_MS)
    .reverse();
  return (
    <InfringementsCard infringements={recent} format={settings}>
      {recent.length === 0 && (
        <ListRow
          icon="checkmark-circle"
          iconColor="success"
          title={`None in the last ${RECENT_DAY_COUNT} days`}
        />
      )}
    </InfringementsCard>
  );
}
