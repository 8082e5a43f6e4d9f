/** The app's languages, each named in itself. */
import { LANGUAGE_NAMES, t } from '@core/language';
import type { ReactNode } from 'react';
import { useTask } from '@/hooks';
import { chooseLanguage } from '@/services/language/appLanguage';
import { useSettings } from '@/stores/settings';
import { ChipChoices, optionsFrom } from '../common';

export default function LanguageChoices({ onChosen }: { onChosen?: () => void }): ReactNode {
  const language = useSettings((settings) => settings.language);
  // Like any task it ends by reloading the server's data, which then comes in the new language.
  const choose = useTask(chooseLanguage, { onDone: onChosen });
  return (
    <ChipChoices
      label={t('Language')}
      options={[{ value: null, label: t('Same as device') }, ...optionsFrom(LANGUAGE_NAMES)]}
      value={language}
      onChange={choose.run}
    />
  );
}
