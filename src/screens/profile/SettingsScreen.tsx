/** Appearance, language, privacy and the account itself. */
import { profileApi, type Preferences } from '@core/api/profile';
import { t } from '@core/language';
import accountCancel from '@iconify-icons/mdi/account-cancel-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import LanguageChoices from '@/components/accounts/LanguageChoices';
import {
  ItemRow,
  optionsFrom,
  PageFrame,
  Panel,
  Segments,
  SwitchRow,
  Waiting,
} from '@/components/common';
import AccountMenu from '@/components/privacy/AccountMenu';
import { useAction, useServerData } from '@/hooks';
import { useSettings } from '@/stores/settings';

const switches = (): { key: keyof Preferences; label: string; detail: string }[] => [
  {
    key: 'isHidden',
    label: t('Hide me from search'),
    detail: t('Only your connections can find you. Your results still count.'),
  },
  {
    key: 'onlyConnectionsMessage',
    label: t('Only connections may message me'),
    detail: t('Others can still ask to connect.'),
  },
  {
    key: 'wantsNoticeMail',
    label: t('E-mail me what I miss'),
    detail: t('Invites and results that you haven’t seen in the app.'),
  },
];

export default function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const appearance = useSettings((settings) => settings.appearance);
  const preferences = useServerData(profileApi.preferences, {});
  const update = useAction(profileApi.updatePreferences);
  return (
    <PageFrame title={t('Settings')}>
      <Panel title={t('Appearance')}>
        <Segments
          label={t('Appearance')}
          options={optionsFrom({
            automatic: t('appearance::Automatic'),
            light: t('appearance::Light'),
            dark: t('appearance::Dark'),
          })}
          value={appearance}
          onChange={(picked) => useSettings.setState({ appearance: picked })}
        />
        <LanguageChoices />
      </Panel>
      <Panel tight>
        {preferences.data ? (
          switches().map(({ key, ...text }) => (
            <SwitchRow
              key={key}
              {...text}
              value={preferences.data[key]}
              onChange={(value) => update.run({ body: { [key]: value } })}
            />
          ))
        ) : (
          <Waiting source={preferences} />
        )}
        <ItemRow
          icon={accountCancel}
          title={t('Blocked players')}
          onPress={() => navigation.navigate('BlockedPlayers')}
        />
      </Panel>
      <AccountMenu />
    </PageFrame>
  );
}
