import { getErrorMessage } from '@haulworthy/domain';
import { Banner } from '../../components/ui/index.js';

/** Says that drivers' reports did not load. The stored places around it still show. */
export function ReportsStatus({ query }) {
  if (!query.isError) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      title={getErrorMessage(query.error)}
      message="Driver reports may be missing or old."
      onPress={() => query.refetch()}
    />
  );
}
