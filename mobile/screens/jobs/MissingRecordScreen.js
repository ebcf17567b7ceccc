import { EmptyState, QueryState, Screen } from '../../components/ui/index.js';

/** Stands in for a record that is still loading with the optional `query`, or has been deleted. */
export function MissingRecordScreen({ subject, query }) {
  return (
    <Screen>
      {query && !query.isSuccess ? (
        <QueryState query={query} />
      ) : (
        <EmptyState icon="trash-outline" title={`This ${subject} has been deleted`} />
      )}
    </Screen>
  );
}
