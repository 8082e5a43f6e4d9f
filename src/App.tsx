/** The providers that every screen stands on. */
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { GestureRoot } from './components/common/gestures';
import AppColumn from './components/shell/AppColumn';
import CrashNotice from './components/shell/CrashNotice';
import PaperIcon from './components/shell/PaperIcon';
import PromptHost from './components/shell/PromptHost';
import FinishOpening from './screens/shell/FinishOpening';
import Navigator from './screens/shell/Navigator';
import { persistOptions, queryClient } from './services/api/cache';
import { reportCrash } from './services/crashes/crashReports';
import { useLocale } from './stores/locale';
import { useSession } from './stores/session';
import { useChosenTheme } from './theme';
import { useTypeface } from './theme/useTypeface';

const paperSettings = { icon: PaperIcon };

/**
 * Waits for all that the device has saved, so that the first screen is drawn once, with its data,
 * and the socket finds the saved read marks to send.
 */
function Screens(): ReactNode {
  const theme = useChosenTheme();
  const hasTypeface = useTypeface();
  const isRestored = useSession((session) => session.isRestored);
  const hasLanguage = useLocale(({ locale }) => locale !== null);
  const hasSavedAnswers = !useIsRestoring();
  if (!isRestored || !hasSavedAnswers || !hasLanguage || !hasTypeface) return null;

  return (
    <GestureRoot style={[styles.window, { backgroundColor: theme.colors.surround }]}>
      <AppColumn backgroundColor={theme.colors.background}>
        <SafeAreaProvider>
          <PaperProvider theme={theme} settings={paperSettings}>
            <ErrorBoundary FallbackComponent={CrashNotice} onError={reportCrash}>
              <Navigator />
            </ErrorBoundary>
            <PromptHost />
            <FinishOpening />
          </PaperProvider>
        </SafeAreaProvider>
      </AppColumn>
    </GestureRoot>
  );
}

export default function App(): ReactNode {
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <Screens />
    </PersistQueryClientProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
});
