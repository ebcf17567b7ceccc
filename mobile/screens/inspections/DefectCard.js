import { formatDateTime, listDefectFacts } from '@haulworthy/domain';
import { PhotoGrid } from '../../components/media/PhotoGrid.js';
import { SignatureImage } from '../../components/media/SignatureImage.js';
import { AppText, Card, DetailRow } from '../../components/ui/index.js';
import { useSettings } from '../../hooks/useSettings.js';
import { DefectBadge } from './DefectRow.js';

/** A defect with its repair and review. `getApiPath(fileId)` locates another user's files. */
export function DefectCard({ defect, getApiPath, children }) {
  const { settings } = useSettings();
  const { repair, review } = defect;
  return (
    <Card title={`${defect.itemLabel} · ${defect.vehicleReg}`}>
      <DefectBadge defect={defect} />
      <AppText>{defect.note}</AppText>
      <PhotoGrid photos={defect.photos} getApiPath={getApiPath} />
      {listDefectFacts(defect, settings).map(([label, value]) => (
        <DetailRow key={label} label={label} value={value} />
      ))}
      {repair && (
        <>
          <AppText variant="heading" role="heading">
            Repair certificate
          </AppText>
          <AppText>{repair.description}</AppText>
          <DetailRow label="Completed" value={formatDateTime(repair.repairedAt, settings)} />
          <SignatureImage
            fileId={repair.signatureFileId}
            signerName={repair.repairerName}
            caption={formatDateTime(repair.at, settings)}
            getApiPath={getApiPath}
          />
        </>
      )}
      {review && (
        <>
          <AppText variant="heading" role="heading">
            Reviewing driver
          </AppText>
          <SignatureImage
            fileId={review.signatureFileId}
            signerName={review.driverName}
            caption={formatDateTime(review.at, settings)}
            getApiPath={getApiPath}
          />
        </>
      )}
      {children}
    </Card>
  );
}
