import {
  formatCount,
  formatDateTime,
  formatInspectionName,
  formatRegistrations,
  isDefectOpen,
} from '@haulworthy/domain';
import {
  Badge,
  Button,
  Card,
  EmptyState,
  ListRow,
  QueryState,
  Screen,
} from '../../components/ui/index.js';
import { PagedListScreen } from '../../components/ui/PagedListScreen.js';
import { useDefects } from '../../hooks/useDefects.js';
import { useFleetDriverRecords, useFleetReport } from '../../hooks/useFleetDashboard.js';
import { useInspectionSharing } from '../../hooks/useInspectionSharing.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useSharedVehiclesQuery } from '../../hooks/useSharedVehicles.js';
import { DefectActionButton } from '../inspections/DefectActionButton.js';
import { ReportView } from '../inspections/ReportView.js';

export function DriverReportsScreen({ navigation, route }) {
  const { driverId } = route.params;
  const { settings } = useSettings();
  const renderReport = (report) => (
    <Card>
      <ListRow
        title={formatDateTime(report.at, settings)}
        subtitle={`${formatInspectionName(report)} · ${formatRegistrations(report.vehicles)}`}
        onPress={() => navigation.navigate('FleetDriverReport', { driverId, reportId: report.id })}
      >
        {report.defectCount > 0 ? (
          <Badge tone="warning" label={`${formatCount(report.defectCount, 'defect')} found`} />
        ) : (
          <Badge tone="success" label="No defects" />
        )}
      </ListRow>
    </Card>
  );
  return (
    <PagedListScreen
      {...useFleetDriverRecords(driverId, 'reports')}
      renderItem={renderReport}
      empty={
        <EmptyState
          icon="clipboard-outline"
          title="No reports"
          message="Reports signed as a member appear when the driver’s phone syncs."
        />
      }
    />
  );
}

export function DriverReportScreen({ route }) {
  const { query, getApiPath } = useFleetReport(route.params.driverId, route.params.reportId);
  const { shareInspection } = useInspectionSharing();
  const { findDefect } = useDefects();
  // The repair screen reads the defect from this phone's copy, which also has unsynced repairs.
  useSharedVehiclesQuery();
  const inspection = query.data?.inspection;
  const defects = query.data?.defects.map((defect) => ({
    ...defect,
    repair: defect.repair ?? findDefect(defect.id)?.repair,
  }));
  const footer = inspection && (
    <Button
      label="Share PDF"
      icon="share-outline"
      onPress={() => shareInspection({ inspection, defects, getApiPath })}
    />
  );
  return (
    <Screen footer={footer}>
      <QueryState query={query} />
      {inspection && (
        <ReportView
          inspection={inspection}
          defects={defects}
          getApiPath={getApiPath}
          renderDefectAction={(defect) =>
            findDefect(defect.id) &&
            isDefectOpen(defect) && <DefectActionButton defect={defect} variant="secondary" />
          }
        />
      )}
    </Screen>
  );
}
