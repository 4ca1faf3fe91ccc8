import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import Navigator from './Navigator.js';
import ErrorBoundary from './components/ErrorBoundary.js';
import ToastHost from './components/ToastHost.js';
import { showToast } from './components/toasts.js';
import { CorpusContext } from './corpus/hooks.js';
import { openCorpus } from './corpus/openCorpus';
import FailurePage from './pages/FailurePage.js';
import deviceBackend from './storage/deviceBackend.js';
import { StoreContext } from './storage/hooks.js';
import { createUserStore } from './storage/userStore.js';
import ThemeProvider from './theme/ThemeProvider.js';
import { loadFonts } from './theme/fonts.js';

preventAutoHideAsync();

// A failed screen is left behind on retrying: its link would only fail again.
const HOME = { routes: [{ name: 'Tabs' }] };

const start = async () => {
  const store = createUserStore(deviceBackend, () => showToast("Couldn't save"));
  const outcomes = await Promise.allSettled([openCorpus(), loadFonts(), store.load()]);
  return {
    store,
    corpus: outcomes[0].value,
    error: outcomes.find(({ status }) => status === 'rejected')?.reason,
  };
};

const App = () => {
  const [started, setStarted] = useState(null);
  const [initialState, setInitialState] = useState();

  useEffect(() => {
    start().then(setStarted);
  }, []);
  useEffect(() => {
    if (started) hideSplash();
  }, [started]);
  if (!started) return null;

  // A browser's SQLite worker can't be started twice in one page.
  const restart = () => (Platform.OS === 'web' ? location.reload() : start().then(setStarted));
  const renderFailure = (error, reset) => (
    <FailurePage
      error={error}
      onRetry={() => {
        setInitialState(HOME);
        reset();
      }}
    />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoreContext value={started.store}>
          <ThemeProvider>
            {started.error ? (
              <FailurePage error={started.error} onRetry={restart} />
            ) : (
              <CorpusContext value={started.corpus}>
                <ErrorBoundary fallback={renderFailure}>
                  <Navigator initialState={initialState} />
                </ErrorBoundary>
                <ToastHost />
              </CorpusContext>
            )}
          </ThemeProvider>
        </StoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  // A phone set to Persian mirrors layouts, which would turn both Avestan lines around.
  root: { flex: 1, ...Platform.select({ native: { direction: 'ltr' } }) },
});

export default App;
