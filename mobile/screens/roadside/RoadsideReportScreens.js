import { Screen } from '../../components/ui/index.js';
import { useRoadsideRecords } from '../../hooks/useRoadsideRecords.js';
import { DefectCard } from '../inspections/DefectCard.js';
import { ReportView } from '../inspections/ReportView.js';
import { RemovedRecord } from './RemovedRecord.js';

export function RoadsideReportScreen({ route }) {
  const { reports } = useRoadsideRecords();
  const report = reports.find(({ inspection }) => inspection.id === route.params.inspectionId);
  return <Screen>{report ? <ReportView {...report} /> : <RemovedRecord />}</Screen>;
}

export function RoadsideDefectScreen({ route }) {
  const defect = useRoadsideRecords().defects.find(({ id }) => id === route.params.defectId);
  return <Screen>{defect ? <DefectCard defect={defect} /> : <RemovedRecord />}</Screen>;
}
