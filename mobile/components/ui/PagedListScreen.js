import { getErrorMessage } from '@haulworthy/domain';
import { useAction } from '../../hooks/useAction.js';
import { Banner } from './Banner.js';
import { Button } from './Button.js';
import { ListScreen } from './ListScreen.js';
import { QueryState, Spinner } from './QueryState.js';

function NextPageFooter({ query }) {
  if (query.isFetchingNextPage) return <Spinner />;
  if (query.isFetchNextPageError) {
    return (
      <Banner
        tone="warning"
        title={getErrorMessage(query.error)}
        onPress={() => query.fetchNextPage()}
      />
    );
  }
  if (!query.hasNextPage) return null;
  return <Button label="Show more" variant="secondary" onPress={() => query.fetchNextPage()} />;
}

/** A ListScreen for the result of `usePagedQuery`, with its states and pull to refresh. */
export function PagedListScreen({ query, header, empty, ...listProps }) {
  const { run: refresh, isRunning: isRefreshing } = useAction(() => query.refetch());

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  return (
    <ListScreen
      header={
        (header || !query.isSuccess) && (
          <>
            {header}
            <QueryState query={query} />
          </>
        )
      }
      empty={query.isSuccess ? empty : null}
      ListFooterComponent={<NextPageFooter query={query} />}
      onEndReached={loadNextPage}
      refreshing={isRefreshing}
      onRefresh={refresh}
      {...listProps}
    />
  );
}
