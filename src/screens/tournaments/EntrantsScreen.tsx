/** An event's entrants. The organiser answers, adds, seeds and withdraws them here. */
import { t } from '@core/language';
import { FEWEST_ENTRANTS, takesEntries } from '@core/tournament';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import { sortBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { Action, ListFrame, Sheet, AppText } from '@/components/common';
import { MatchGuestsRow } from '@/components/links/EventLinks';
import AddEntrants from '@/components/tournaments/entries/AddEntrants';
import EntryEditor from '@/components/tournaments/entries/EntryEditor';
import EntryTile from '@/components/tournaments/entries/EntryTile';
import ProfileLinks from '@/components/tournaments/entries/ProfileLinks';
import { useTournament } from '@/hooks/tournaments/useTournament';
import type { ScreenProps } from '@/navigation/types';
import { dotted } from '@/services/format';

export default function EntrantsScreen({
  route: { params },
  navigation,
}: ScreenProps<'Entrants'>): ReactNode {
  const { data: event, error, refetch } = useTournament(params.id);
  const [openId, setOpenId] = useState<string>();
  const close = (): void => setOpenId(undefined);
  const opened = event?.entries.find(({ id }) => id === openId);
  const isAdding = event?.isOrganiser && takesEntries(event);
  const items =
    event &&
    sortBy(event.entries, [
      ({ awaitsMe }) => !awaitsMe,
      ({ seed }) => (event.seeding === 'hand' && seed) || Infinity,
    ]);

  return (
    <>
      <ListFrame
        title={dotted(t('Entrants'), event?.categoryName)}
        source={{ items, error, refetch }}
        keyOf={({ id }) => id}
        renderItem={(entry) => (
          <>
            {event && <EntryTile event={event} entry={entry} onOpen={() => setOpenId(entry.id)} />}
          </>
        )}
        empty={{
          icon: accountGroup,
          title: t('No entrants yet'),
          ...(isAdding
            ? { message: t('Players with an account are asked to agree. Guests only need a name.') }
            : {
                action: {
                  label: t('See how to enter'),
                  onPress: () => navigation.popTo('Tournament', params),
                },
              }),
        }}
        header={
          isAdding && (
            <>
              <AddEntrants event={event} />
              <MatchGuestsRow event={event} />
              <AppText tone="muted">
                {t('{taken} of {places} places taken', {
                  taken: event.entrantCount,
                  places: event.places,
                })}
              </AppText>
            </>
          )
        }
        footer={
          isAdding &&
          !event.draw &&
          event.entrantCount >= FEWEST_ENTRANTS && (
            <Action
              label={t('Preview the draw')}
              onPress={() => navigation.navigate('Draw', params)}
            />
          )
        }
      />
      {event && opened && (
        <Sheet isOpen title={opened.name} onClose={close}>
          <ProfileLinks event={event} people={opened.players} onLeave={close} />
          {event.isOrganiser && <EntryEditor event={event} entry={opened} />}
        </Sheet>
      )}
    </>
  );
}
