import {
  describeReportResult,
  formatDateTime,
  formatInspectionName,
  getDriverDeclaration,
  ITEM_RESULT_LABELS,
  listInspectionFacts,
} from '@haulworthy/domain';
import { SignatureImage } from '../../components/media/SignatureImage.js';
import { AppText, Badge, Card, DetailRow, Row, SyncBadge } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { DefectCard } from './DefectCard.js';

const RESULT_COLORS = { ok: 'success', defect: 'danger', not_applicable: 'muted' };

export function ReportBadges({ inspection, defects }) {
  return (
    <Row wrap>
      <Badge {...describeReportResult(defects)} />
      {inspection.syncState && <SyncBadge syncState={inspection.syncState} />}
    </Row>
  );
}

/**
 * The cards of a signed report. `defects` is the result of `listReportDefects`, and
 * `getApiPath(fileId)` locates another user's files. Without `renderDefectAction` it is read-only.
 */
export function ReportView({ inspection, defects, getApiPath, renderDefectAction }) {
  const { settings } = useSettings();
  return (
    <>
      <Card>
        <AppText variant="title" role="heading">
          {formatInspectionName(inspection)}
        </AppText>
        <ReportBadges inspection={inspection} defects={defects} />
        {listInspectionFacts(inspection, settings).map(([label, value]) => (
          <DetailRow key={label} label={label} value={value} />
        ))}
      </Card>
      {defects.map((defect) => (
        <DefectCard
          key={`${defect.itemCode}/${defect.vehicleId}`}
          defect={defect}
          getApiPath={getApiPath}
        >
          {renderDefectAction?.(defect)}
        </DefectCard>
      ))}
      <Card title="Declaration">
        <AppText>{getDriverDeclaration(defects.length > 0)}</AppText>
        <SignatureImage
          fileId={inspection.signatureFileId}
          signerName={inspection.driverName}
          caption={formatDateTime(inspection.at, settings)}
          getApiPath={getApiPath}
        />
      </Card>
      <Card title="Checklist">
        {inspection.items.map(({ code, label, result }) => (
          <DetailRow
            key={code}
            label={label}
            value={ITEM_RESULT_LABELS[result]}
            color={RESULT_COLORS[result]}
          />
        ))}
      </Card>
    </>
  );
}
