import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { DatabaseContext } from '../context/database.js';
import { useInitialSync } from '../hooks/useInitialSync.js';
import { useRoadsideLock } from '../hooks/useRoadsideLock.js';
import { useSettings } from '../hooks/useSettings.js';
import { lockedRoadsideRoutes } from '../screens/roadside/routes.js';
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
  const { isLocked } = useRoadsideLock();
  // While locked, no other route exists for the back button or a tapped notification to reach.
  const routes = isLocked ? lockedRoadsideRoutes : SIGNED_IN_ROUTES;
  return (
    <NavigationRoot themeName={settings.theme} onUnhandledAction={isLocked ? noop : undefined}>
      {isRestoring ? <RestoringScreen /> : <RouteStack routes={routes} />}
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
