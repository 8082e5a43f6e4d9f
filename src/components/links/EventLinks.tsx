/** An event's link for new entrants, and the claim links of its guests. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { takesRequests } from '@core/tournament';
import accountSearch from '@iconify-icons/mdi/account-search-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ItemRow, Panel } from '../common';
import ShareRow from './ShareRow';

interface Props {
  event: Tournament;
}

export function MatchGuestsRow({ event: { id, isOrganiser, ageBand, entries } }: Props): ReactNode {
  const navigation = useNavigation();
  const count = entries.flatMap(({ players }) => players.filter(({ isGuest }) => isGuest)).length;
  if (!isOrganiser || ageBand !== 'adult' || count === 0) return null;
  return (
    <Panel tight>
      <ItemRow
        icon={accountSearch}
        title={t('Match names to accounts')}
        detail={t('{count, plural, one {# guest} other {# guests}}', { count })}
        onPress={() => navigation.navigate('EventGuests', { id })}
      />
    </Panel>
  );
}

export default function EventLinks({ event }: Props): ReactNode {
  if (event.ageBand !== 'adult') return null;
  const own = event.isOrganiser ? undefined : event.entries.find(({ isMine }) => isMine);
  return (
    <>
      {takesRequests(event) && (
        <ShareRow
          kind="event"
          id={event.id}
          title={t('Invite players')}
          detail={t('A link and QR code to ask for a place.')}
        />
      )}
      {own?.players.map(
        ({ isGuest, name }, position) =>
          isGuest && (
            <ShareRow
              key={position}
              kind="draw"
              id={own.id}
              position={position}
              title={t('Send {name} a link', { name })}
              detail={t('It puts their account in the guest’s place.')}
            />
          ),
      )}
      <MatchGuestsRow event={event} />
    </>
  );
}
