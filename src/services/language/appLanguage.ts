/** Keeps the app in the language that the user chose, or else in the device's. */
import './pluralRules';
import { Refusal } from '@core/api/errors';
import {
  addCatalogue,
  currentLanguage,
  languageOf,
  readLocaleFrom,
  t,
  USUAL_LOCALES,
  type Catalogue,
  type Language,
} from '@core/language';
import { once } from 'es-toolkit/function';
import { getLocales } from 'expo-localization';
import { useLocale } from '@/stores/locale';
import { useSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { firstTexts } from './firstTexts';
import { tellBrowser } from './tellBrowser';

// In a browser each is a script of its own, fetched only when it is chosen.
const CATALOGUES: Record<Language, () => Promise<{ default: Catalogue }>> = {
  en: async () => ({ default: {} }),
  pt: () => import('./catalogues/pt'),
  es: () => import('./catalogues/es'),
};

/** Dates follow the device's region for as long as that goes with the language. */
function localeFor(choice: Language | null): string {
  const ofDevice = getLocales().map(({ languageTag }) => languageTag);
  const language = choice ?? ofDevice.map(languageOf).find(Boolean) ?? 'en';
  return ofDevice.find((tag) => languageOf(tag) === language) ?? USUAL_LOCALES[language];
}

async function allTexts(language: Language): Promise<Catalogue> {
  const catalogue = await CATALOGUES[language]().catch(() => {
    throw new Refusal('unavailable', t('This language couldn’t load. Check your connection.'));
  });
  return catalogue.default;
}

const textsToOpenWith = async (language: Language): Promise<Catalogue> =>
  (await firstTexts(language)) ?? allTexts(language);

/** The app may have opened with only its first screens' texts. */
export async function loadAllTexts(): Promise<void> {
  const language = currentLanguage();
  addCatalogue(language, await allTexts(language));
}

async function show(choice: Language | null, textsIn = allTexts): Promise<void> {
  const locale = localeFor(choice);
  const language = languageOf(locale) ?? 'en';
  addCatalogue(language, await textsIn(language));
  useLocale.setState({ locale });
  tellBrowser(language);
}

/** Null follows the device. */
export async function chooseLanguage(choice: Language | null): Promise<void> {
  await show(choice);
  useSettings.setState({
    language: choice,
    languageUnsentFor: useSession.getState().account?.id ?? null,
  });
}

/** Settles once text can be shown. Whatever words text outside a screen, as the widget does, waits for it. */
export const languageLoaded = once(async (): Promise<void> => {
  readLocaleFrom(() => useLocale.getState().locale ?? USUAL_LOCALES.en);
  await useSettings.persist.rehydrate();
  await show(useSettings.getState().language, textsToOpenWith).catch(() => show('en'));
});
