/** The providers that every screen stands on. */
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

export default function App(): ReactNode {
  const theme = useChosenTheme();
  const hasTypeface = useTypeface();
  const isRestored = useSession((session) => session.isRestored);
  const hasLanguage = useLocale(({ locale }) => locale !== null);
  if (!isRestored || !hasLanguage || !hasTypeface) return null;

  return (
    <GestureRoot style={[styles.window, { backgroundColor: theme.colors.surround }]}>
      <AppColumn backgroundColor={theme.colors.background}>
        <SafeAreaProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <PaperProvider theme={theme} settings={paperSettings}>
              <ErrorBoundary FallbackComponent={CrashNotice} onError={reportCrash}>
                <Navigator />
              </ErrorBoundary>
              <PromptHost />
              <FinishOpening />
            </PaperProvider>
          </PersistQueryClientProvider>
        </SafeAreaProvider>
      </AppColumn>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
});
