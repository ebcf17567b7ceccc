import { QueryState } from './QueryState.js';
import { Screen } from './Screen.js';

/** The page to show while `query` is loading, or after it has failed without data. */
export function QueryScreen({ query }) {
  return (
    <Screen>
      <QueryState query={query} />
    </Screen>
  );
}
