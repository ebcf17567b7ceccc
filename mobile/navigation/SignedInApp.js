import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { DatabaseContext } from '../context/database.js';
import { useInitialSync } from '../hooks/useInitialSync.js';
import { useSettings } from '../hooks/useSettings.js';
import { RestoringScreen } from '../screens/sync/RestoringScreen.js';
import { BackgroundTasks } from './BackgroundTasks.js';
import { NavigationRoot } from './NavigationRoot.js';
import { SIGNED_IN_ROUTES } from './routes.js';
import { RouteStack } from './RouteStack.js';

// Without signal a request fails at once, so that the screen can say so.
const QUERY_OPTIONS = {
  queries: { networkMode: 'always', retry: false },
  mutations: { networkMode: 'always' },
};

function SignedInNavigation() {
  const { settings } = useSettings();
  const { isRestoring } = useInitialSync();
  return (
    <NavigationRoot themeName={settings.theme}>
      {isRestoring ? <RestoringScreen /> : <RouteStack routes={SIGNED_IN_ROUTES} />}
      {!isRestoring && <BackgroundTasks />}
    </NavigationRoot>
  );
}

export function SignedInApp({ database }) {
  const [queryClient] = useState(() => new QueryClient({ defaultOptions: QUERY_OPTIONS }));
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <DatabaseContext value={database}>
      <Provider store={database.store}>
        <QueryClientProvider client={queryClient}>
          <SignedInNavigation />
        </QueryClientProvider>
      </Provider>
    </DatabaseContext>
  );
}
