import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AdaptersContext, useAdapters } from './context/adapters.js';
import { AuthContext, useAuth } from './context/auth.js';
import { createSessionManager } from './context/sessionManager.js';
import { useTokenRevocation } from './hooks/useTokenRevocation.js';
import { NavigationRoot } from './navigation/NavigationRoot.js';
import { RouteStack } from './navigation/RouteStack.js';
import { SignedInApp } from './navigation/SignedInApp.js';
import { authRoutes } from './screens/auth/routes.js';
import { StartupErrorScreen } from './screens/auth/StartupErrorScreen.js';
import { FONT_ASSETS } from './styles/fonts.js';

const SIGN_IN_STATE = { routes: [{ name: 'Welcome' }, { name: 'SignIn' }] };

function SessionSwitch() {
  const { splashScreen } = useAdapters();
  const { status, user, database, notice } = useAuth();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || Boolean(fontError));
  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [isReady, splashScreen]);
  useTokenRevocation();

  if (!isReady) return null;
  if (status === 'failed') return <StartupErrorScreen />;
  if (status === 'signedIn') return <SignedInApp key={user.id} database={database} />;
  return (
    <NavigationRoot initialState={notice && SIGN_IN_STATE}>
      <RouteStack routes={authRoutes} />
    </NavigationRoot>
  );
}

/** `adapters` holds `apiUrl` and everything that touches the device; see adapters/index.js. */
export function App({ adapters }) {
  const [sessions] = useState(() => createSessionManager(adapters));
  useEffect(() => {
    sessions.restoreSession();
    return () => {
      sessions.closeDatabase();
    };
  }, [sessions]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <AuthContext value={sessions}>
            <StatusBar style="light" />
            <SessionSwitch />
          </AuthContext>
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
