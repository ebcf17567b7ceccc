import { groupBy } from 'es-toolkit';
import { Banner, Card, Screen } from '../../components/ui/index.js';
import { ROADSIDE_GUIDES } from '../../content/roadside/index.js';
import { useRoadsideDocuments } from '../../hooks/useRoadsideDocuments.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToday } from '../../hooks/useToday.js';
import { DocumentRow } from '../vault/DocumentRow.js';
import { GuideSources } from './GuideSources.js';

const GROUP_TITLES = { always: 'At any stop', abroad: 'When you drive abroad' };

export function RoadsideDocumentsScreen({ navigation }) {
  const { settings } = useSettings();
  const today = useToday();
  const groups = groupBy(useRoadsideDocuments(), ({ type }) => type.roadside);
  const guide = ROADSIDE_GUIDES[settings.region];

  function openItem({ type, vehicle, document }) {
    if (document) navigation.navigate('Document', { documentId: document.id });
    else navigation.navigate('DocumentForm', { type: type.code, vehicleId: vehicle?.id });
  }

  return (
    <Screen>
      {Object.entries(groups).map(([groupName, items]) => (
        <Card key={groupName} title={GROUP_TITLES[groupName]}>
          {items.map((item) => (
            <DocumentRow
              key={`${item.type.code}/${item.vehicle?.id}`}
              {...item}
              today={today}
              settings={settings}
              onPress={() => openItem(item)}
            />
          ))}
        </Card>
      ))}
      <Banner message={guide.documentsNote} />
      <GuideSources guide={guide} />
    </Screen>
  );
}
