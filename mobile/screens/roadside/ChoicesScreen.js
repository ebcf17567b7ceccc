import {
  formatDate,
  getDocumentTitle,
  joinDetails,
  ROADSIDE_PAST_DAY_COUNTS,
} from '@haulworthy/domain';
import { AppText, Button, Card, CheckRow, Chips, Screen } from '../../components/ui/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useDocuments } from '../../hooks/useDocuments.js';
import { useRoadsideChoices, useRoadsideRecords } from '../../hooks/useRoadsideRecords.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useVehicles } from '../../hooks/useVehicles.js';

export function ChoicesScreen({ navigation }) {
  const { settings } = useSettings();
  const { documents } = useDocuments();
  const { findVehicle } = useVehicles();
  const { documents: shownDocuments, pastDayCount } = useRoadsideRecords();
  const { setPastDayCount, setDocumentShown } = useRoadsideChoices();
  const { run: selectPeriod } = useAction(setPastDayCount);
  const periods = ROADSIDE_PAST_DAY_COUNTS[settings.region].map((value) => ({
    value,
    label: `${value} days`,
  }));
  const describeDocument = ({ vehicleId, expiry }) =>
    joinDetails([findVehicle(vehicleId)?.reg, expiry && `Expiry ${formatDate(expiry, settings)}`]);
  return (
    <Screen footer={<Button label="Done" onPress={navigation.goBack} />}>
      {periods.length > 1 && (
        <Card title="Hours for today and the previous">
          <Chips label="Period" options={periods} value={pastDayCount} onChange={selectPeriod} />
          <AppText variant="caption" color="muted">
            Show 28 days within the UK, and 56 on journeys to or in the EU.
          </AppText>
        </Card>
      )}
      <Card title="Documents">
        {documents.map((document) => (
          <CheckRow
            key={document.id}
            label={getDocumentTitle(document)}
            hint={describeDocument(document)}
            isChecked={shownDocuments.includes(document)}
            onChange={(isShown) => setDocumentShown(document, isShown)}
          />
        ))}
        {documents.length === 0 && <AppText color="muted">Your vault is empty.</AppText>}
        <Button
          label="Add document"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('DocumentForm')}
        />
      </Card>
    </Screen>
  );
}
