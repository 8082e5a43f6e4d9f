/** The providers that every screen stands on. */
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppColumn from './components/shell/AppColumn';
import CrashNotice from './components/shell/CrashNotice';
import PaperIcon from './components/shell/PaperIcon';
import PromptHost from './components/shell/PromptHost';
import Navigator from './screens/shell/Navigator';
import { persistOptions, queryClient } from './services/api/cache';
import { reportCrash } from './services/crashes/crashReports';
import { useLocale } from './stores/locale';
import { useSession } from './stores/session';
import { FONT_FILES, useChosenTheme } from './theme';

const paperSettings = { icon: PaperIcon };

export default function App(): ReactNode {
  const theme = useChosenTheme();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isRestored = useSession((session) => session.isRestored);
  const hasLanguage = useLocale(({ locale }) => locale !== null);
  if (!isRestored || !hasLanguage || !(hasFonts || fontError)) return null;

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: theme.colors.surround }]}>
      <AppColumn backgroundColor={theme.colors.background}>
        <SafeAreaProvider>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <PaperProvider theme={theme} settings={paperSettings}>
              <ErrorBoundary FallbackComponent={CrashNotice} onError={reportCrash}>
                <Navigator />
              </ErrorBoundary>
              <PromptHost />
            </PaperProvider>
          </PersistQueryClientProvider>
        </SafeAreaProvider>
      </AppColumn>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
});
