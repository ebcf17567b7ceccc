import {
  describeReportResult,
  formatDateTime,
  formatDay,
  formatInspectionName,
  formatRegistrations,
  RULE_SETS,
} from '@haulworthy/domain';
import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { DayGraph } from '../../components/hours/DayGraph.js';
import { AppText, Badge, Card, ListRow, Row, Stack } from '../../components/ui/index.js';
import { useHours } from '../../hooks/useHours.js';
import { useDriverName } from '../../hooks/useInspections.js';
import { useSettings } from '../../hooks/useSettings.js';
import { DefectRow } from '../inspections/DefectRow.js';
import { StoredDocumentRow } from '../vault/DocumentRow.js';

function DriverCard({ records: { vehicles, reports, to }, isLocked }) {
  const { settings } = useSettings();
  const operator = reports[0]?.inspection.operator ?? settings.company;
  const names = compact([useDriverName(), operator]);
  return (
    <Card>
      <Stack gap="xs">
        <Row spread wrap>
          <AppText color="muted">{formatDay(to, settings)}</AppText>
          {isLocked ? (
            <Badge tone="primary" icon="lock-closed" label="Locked" />
          ) : (
            <Badge icon="eye-outline" label="Read-only" />
          )}
        </Row>
        <AppText variant="title" role="heading">
          {formatRegistrations(vehicles) || 'No vehicle chosen'}
        </AppText>
        {names.length > 0 && <AppText>{names.join(' · ')}</AppText>}
      </Stack>
    </Card>
  );
}

function ReportsCard({ records: { reports } }) {
  const navigation = useNavigation();
  const { settings, terms } = useSettings();
  return (
    <Card title={`Today’s ${terms.inspection}`}>
      {reports.map(({ inspection, defects }) => (
        <ListRow
          key={inspection.id}
          title={formatInspectionName(inspection)}
          subtitle={`${formatRegistrations(inspection.vehicles)}\n${formatDateTime(inspection.at, settings)}`}
          onPress={() => navigation.navigate('RoadsideReport', { inspectionId: inspection.id })}
        >
          <Badge {...describeReportResult(defects)} />
        </ListRow>
      ))}
      {reports.length === 0 && <AppText color="muted">None recorded today.</AppText>}
    </Card>
  );
}

function DefectsCard({ records: { defects, pastDayCount } }) {
  const navigation = useNavigation();
  return (
    <Card title="Defects and repairs">
      {defects.map((defect) => (
        <DefectRow
          key={defect.id}
          defect={defect}
          onPress={() => navigation.navigate('RoadsideDefect', { defectId: defect.id })}
        />
      ))}
      {defects.length === 0 && (
        <AppText color="muted">None open, and none repaired in {pastDayCount} days.</AppText>
      )}
    </Card>
  );
}

function LogCard({ records: { pastDayCount } }) {
  const navigation = useNavigation();
  const { today } = useHours();
  return (
    <Card title="Hours">
      <DayGraph day={today} />
      <ListRow
        title={`Today and the previous ${pastDayCount} days`}
        subtitle={RULE_SETS[today.ruleSet].label}
        onPress={() => navigation.navigate('RoadsideHours')}
      />
    </Card>
  );
}

function DocumentsCard({ records: { documents, to } }) {
  const navigation = useNavigation();

  return (
    <Card title="Documents">
      {documents.map((document) => (
        <StoredDocumentRow
          key={document.id}
          document={document}
          today={to}
          onPress={() => navigation.navigate('RoadsideDocument', { documentId: document.id })}
        />
      ))}
      {documents.length === 0 && <AppText color="muted">None chosen from the vault.</AppText>}
    </Card>
  );
}

/** What an officer asks for. `records` is the result of `useRoadsideRecords`. */
export function RoadsideCards({ records, isLocked }) {
  return (
    <>
      <DriverCard records={records} isLocked={isLocked} />
      <ReportsCard records={records} />
      {records.vehicles.length > 0 && <DefectsCard records={records} />}
      <LogCard records={records} />
      <DocumentsCard records={records} />
    </>
  );
}
