import { EmptyState } from './EmptyState.js';
import { QueryScreen } from './QueryScreen.js';
import { Screen } from './Screen.js';

/** The page of a record that the optional `query` is still loading, or that has been deleted. */
export function MissingRecordScreen({ subject, query }) {
  if (query && !query.isSuccess) return <QueryScreen query={query} />;
  return (
    <Screen>
      <EmptyState icon="trash-outline" title={`This ${subject} has been deleted`} />
    </Screen>
  );
}
