import { EmptyState } from '../../components/ui/index.js';

/** Replaces a record that left roadside mode while it was open, by a sync or at midnight. */
export function RemovedRecord() {
  return (
    <EmptyState
      icon="document-outline"
      title="This record is no longer shown"
      message="Go back for the current ones."
    />
  );
}
