// First, since tables of text are built as their modules load.
import './services/language/pluralRules';
import { registerRootComponent } from 'expo';
import App from './App';
import { resumeSession } from './services/accounts/session';
import { startCrashReports } from './services/crashes/crashReports';
import { languageLoaded } from './services/language/appLanguage';
import { clearLeftCards } from './services/lockScreen';
import { handInParts, type AppParts } from './services/parts';
import { startWidget } from './services/widget/widget';
// Only later screens use it, but it must be read before they open and erased by any sign-out.
import './stores/chatDrafts';

/** Starts the app on the parts that an entry point built. */
export function startApp(parts: AppParts): void {
  handInParts(parts);
  startCrashReports();
  void languageLoaded();
  startWidget();
  void clearLeftCards();
  void resumeSession();
  registerRootComponent(App);
}
