import { RECENT_INFRINGEMENT_DAY_COUNT } from '@haulworthy/domain';
import { ListRow } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useSettings } from '../../hooks/useSettings.js';
import { InfringementsCard } from './InfringementsCard.js';

export function RecentInfringements() {
  const { settings } = useSettings();
  const { infringements } = useHours();
  return (
    <InfringementsCard infringements={[...infringements].reverse()} format={settings}>
      {infringements.length === 0 && (
        <ListRow
          icon="checkmark-circle"
          iconColor="success"
          title={`None in the last ${RECENT_INFRINGEMENT_DAY_COUNT} days`}
        />
      )}
    </InfringementsCard>
  );
}
