/** The part of Settings that is about the account itself. */
import { privacyApi } from '@core/api/privacy';
import { t } from '@core/language';
import at from '@iconify-icons/mdi/at';
import devices from '@iconify-icons/mdi/devices';
import information from '@iconify-icons/mdi/information-outline';
import keyOutline from '@iconify-icons/mdi/key-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useAction } from '@/hooks';
import { forgetSession } from '@/services/accounts/session';
import { ItemRow, Panel } from '../common';
import LegalRows from '../legal/LegalRows';
import OwnDataRows from './OwnDataRows';

export default function AccountMenu(): ReactNode {
  const navigation = useNavigation();
  const { email, phone } = useAccount();
  const signOutEverywhere = useAction(privacyApi.signOutEverywhere, { onDone: forgetSession });

  function confirmSignOut(): void {
    const question = {
      title: t('Sign out everywhere?'),
      message: t(
        'Every phone and browser is signed out, this one too, and any calendar address is turned off. Anything not yet sent is lost.',
      ),
      confirmLabel: t('Sign out'),
    };
    void signOutEverywhere.runIfSure(question, {});
  }

  return (
    <>
      <Panel tight>
        <ItemRow
          icon={at}
          title={email ? t('Change e-mail') : t('Change phone number')}
          detail={email ?? phone ?? ''}
          onPress={() => navigation.navigate('ChangeAddress')}
        />
        <ItemRow
          icon={keyOutline}
          title={t('Change password')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <ItemRow
          icon={devices}
          title={t('Sign out everywhere')}
          end={null}
          onPress={confirmSignOut}
        />
        <OwnDataRows />
      </Panel>
      <Panel tight>
        <ItemRow
          icon={information}
          title={t('About')}
          onPress={() => navigation.navigate('About')}
        />
        <LegalRows />
      </Panel>
    </>
  );
}
