/** What an operator can do to an account. */
import { accountModerationApi, type AccountCase } from '@core/api/moderationAccounts';
import { t } from '@core/language';
import mapMarker from '@iconify-icons/mdi/map-marker-radius';
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { call } from '@/services/api/client';
import { ItemRow, Panel, WhenField } from '../common';
import Decision from './Decision';

interface Props {
  account: AccountCase;
}

export default function AccountDecisions({ account }: Props): ReactNode {
  const navigation = useNavigation();
  const [pickedDay, setPickedDay] = useState<string>();
  const birthDate = pickedDay ?? account.birthDate;
  const params = { id: account.id };
  return (
    <>
      <Panel tight>
        <ItemRow
          icon={tennisBall}
          title={t('Their matches')}
          onPress={() => navigation.navigate('AccountMatches', params)}
        />
        {account.pool === 'adult' && account.standing === 'active' && (
          <ItemRow
            icon={mapMarker}
            title={t('Hand them a court')}
            onPress={() => navigation.navigate('HandCourt', params)}
          />
        )}
      </Panel>
      <Decision
        label={account.disputedAge ? t('Settle birth date') : t('Correct birth date')}
        effect={t(
          'This lifts a block by the store’s age check. A change across 18 cancels planned matches, entries and unconfirmed results. An adult who becomes a youth needs a guardian. Their points, courts, events and Club data are hidden, and return if you correct the date back.',
        )}
        send={(body) =>
          call(accountModerationApi.correctBirthDate, {
            params,
            body: { ...body, birthDate, version: account.version },
          })
        }
      >
        <WhenField
          mode="date"
          label={t('Date of birth')}
          value={birthDate}
          onChange={setPickedDay}
        />
      </Decision>
      {account.isSuspended && (
        <Decision
          label={t('Restore account')}
          effect={t('They can play again, and we tell them so.')}
          send={(body) => call(accountModerationApi.restore, { params, body })}
        />
      )}
      {!account.isSuspended && !account.isOperator && (
        <Decision
          kind="danger"
          label={t('Suspend account')}
          isShared
          effect={t(
            'They are signed out and hidden from everyone, and their planned matches are cancelled. They can appeal.',
          )}
          send={(body) => call(accountModerationApi.suspend, { params, body })}
        />
      )}
      {!account.isOperator && (
        <Decision
          kind="danger"
          label={t('Delete account')}
          effect={t(
            'For someone under 13, or who asked and can’t sign in. It can’t be undone, and the address can sign up again.',
          )}
          send={async (body) => {
            await call(accountModerationApi.erase, { params, body });
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}
