import { Screen } from '../../components/ui/index.js';
import { DeadlineCard } from '../calendar/DeadlineCard.js';
import { FleetInvitationBanner } from '../fleet/FleetInvitationBanner.js';
import { HoursCard } from '../hours/HoursCard.js';
import { JobCard } from '../jobs/JobCard.js';
import { LegalCard } from '../roadside/LegalCard.js';
import { VehicleCard } from '../vehicles/VehicleCard.js';
import { TileGrid } from './TileGrid.js';

export function HomeScreen() {
  return (
    <Screen>
      <FleetInvitationBanner />
      <LegalCard />
      <HoursCard />
      <VehicleCard />
      <JobCard />
      <DeadlineCard />
      <TileGrid />
    </Screen>
  );
}
