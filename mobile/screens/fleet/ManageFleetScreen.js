import { useState } from 'react';
import { Card, ListRow, Screen } from '../../components/ui/index.js';
import { useFleet } from '../../hooks/useFleet.js';
import { FleetNameDialog } from './FleetNameDialog.js';

const LINKS = [
  {
    route: 'AuditExport',
    icon: 'download-outline',
    title: 'Export for an audit',
    subtitle: 'Inspections, repairs and infringements',
  },
  {
    route: 'FleetInvitations',
    icon: 'mail-outline',
    title: 'Invitations',
    subtitle: 'Who has not joined yet',
  },
  {
    route: 'FormerDrivers',
    icon: 'archive-outline',
    title: 'Former drivers',
    subtitle: 'Records from their time with you',
  },
];

export function ManageFleetScreen({ navigation }) {
  const { fleet } = useFleet();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <Screen>
      <Card>
        {LINKS.map(({ route, ...link }) => (
          <ListRow key={route} {...link} onPress={() => navigation.navigate(route)} />
        ))}
        <ListRow
          icon="create-outline"
          title="Fleet name"
          subtitle={fleet?.name}
          onPress={() => setIsNaming(true)}
        />
      </Card>
      {isNaming && <FleetNameDialog onClose={() => setIsNaming(false)} />}
    </Screen>
  );
}
