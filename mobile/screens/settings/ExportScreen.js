import { formatCount, formatNumber, getErrorMessage } from '@haulworthy/domain';
import { uniq } from 'es-toolkit';
import {
  AppText,
  Banner,
  Button,
  Card,
  ListRow,
  ProgressBar,
  Screen,
} from '../../components/ui/index.js';
import { useDataExport } from '../../hooks/useDataExport.js';
import { useSharing } from '../../hooks/useSharing.js';

function ExportProgress({ progress }) {
  const title = progress
    ? `Adding file ${formatNumber(progress.doneCount + 1)} of ${formatNumber(progress.totalCount)}`
    : 'Collecting your records';
  return (
    <Card title={title}>
      <ProgressBar
        label="Export"
        fraction={progress ? progress.doneCount / progress.totalCount : 0}
      />
      <AppText color="muted">Keep this screen open. Going back cancels the export.</AppText>
    </Card>
  );
}

function ExportResult({
  result: { recordCount, fileCount, missingFiles, isSynced, hasServerData },
}) {
  const reasons = uniq(missingFiles.map(({ reason }) => reason)).join(' ');
  const isComplete = isSynced && hasServerData && missingFiles.length === 0;
  return (
    <>
      <Banner
        tone={isComplete ? 'success' : 'primary'}
        title={isComplete ? 'Your export is ready' : 'Your export is ready, but not complete'}
        message={`It holds ${formatCount(recordCount, 'record')} and ${formatCount(fileCount, 'file')}.`}
      />
      {missingFiles.length > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(missingFiles.length, 'file')} could not be fetched`}
          message={`${reasons} The ZIP lists what is missing.`}
        />
      )}
      {!hasServerData && (
        <Banner
          tone="warning"
          title="Your online records are missing"
          message="Invoices, listings, messages and the like could not be fetched from our server. Export again later, with signal."
        />
      )}
      {!isSynced && (
        <Banner
          tone="warning"
          title="This phone could not sync first"
          message="Newer records from your other phones are not in it."
        />
      )}
    </>
  );
}

export function ExportScreen() {
  const { mutation, progress } = useDataExport();
  const { shareFile } = useSharing();
  const { data: result, error, isPending, mutate } = mutation;
  const zipFiles = result?.zipFiles ?? [];
  const footer = (
    <>
      {zipFiles.map((file, index) => (
        <Button
          key={file.fileName}
          label={zipFiles.length > 1 ? `Share ZIP ${index + 1} of ${zipFiles.length}` : 'Share ZIP'}
          icon="share-outline"
          onPress={() => shareFile(file)}
        />
      ))}
      <Button
        label={result ? 'Export again' : 'Create export'}
        variant={result ? 'text' : 'primary'}
        disabled={isPending}
        onPress={mutate}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      {isPending && <ExportProgress progress={progress} />}
      {error && <Banner tone="danger" title="The export failed" message={getErrorMessage(error)} />}
      {result && <ExportResult result={result} />}
      <Card title="What you get">
        <ListRow
          icon="grid-outline"
          title="Every record"
          subtitle="Inspections, hours, jobs, invoices, messages and the rest, as CSV for spreadsheets and as JSON."
        />
        <ListRow
          icon="images-outline"
          title="Every file"
          subtitle="Photos, signatures and documents. Any that are not on this phone are downloaded, so use Wi-Fi."
        />
      </Card>
    </Screen>
  );
}
