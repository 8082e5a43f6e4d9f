/** Everything about an event but its draw. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { formatMoney } from '@core/money';
import { datesPassedMessage } from '@core/tournament';
import accountGroup from '@iconify-icons/mdi/account-group-outline';
import plusBox from '@iconify-icons/mdi/plus-box-multiple-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { hasMissedItsDates } from '@/services/tournaments/entries';
import { Callout, ItemRow, Panel, Tag } from '../../common';
import ContactButtons from '../../common/ContactButtons';
import EventLinks from '../../links/EventLinks';
import MyEntries from '../entries/MyEntries';
import EventBanner from './EventBanner';
import EventFacts from './EventFacts';
import PublicLink from './PublicLink';

interface Props {
  event: Tournament;
}

function feeNote({ leagueFee, status }: Tournament): string | null {
  if (!leagueFee) return null;
  const fee = formatMoney(leagueFee.owed);
  if (leagueFee.isPaid) return t('The league fee of {fee} is paid.', { fee });
  return status === 'draft'
    ? t('The league fee of {fee} is owed to Letcord once you publish or make the draw.', { fee })
    : t('The league fee of {fee} is owed to Letcord.', { fee });
}

export default function EventDetails({ event }: Props): ReactNode {
  const navigation = useNavigation();
  const { id, organiser, contact, isOrganiser } = event;
  const isPast = hasMissedItsDates(event);
  const requests = isOrganiser ? event.entries.filter(({ awaitsMe }) => awaitsMe).length : 0;
  return (
    <>
      <EventBanner event={event} />
      {isOrganiser && isPast && <Callout tone="caution" text={datesPassedMessage()} />}
      {isOrganiser && !isPast && event.status === 'draft' && (
        <Callout
          text={t(
            'Your city can’t see this draft. Publish it to take requests, or add the entrants yourself.',
          )}
        />
      )}
      <Callout tone={event.leagueFee?.isPaid ? 'plain' : 'caution'} text={feeNote(event)} />
      <MyEntries event={event} />
      <Panel tight>
        <ItemRow
          icon={accountGroup}
          title={t('Entrants')}
          detail={
            event.draw
              ? t('{count} in the draw', { count: event.entrantCount })
              : t('{taken} of {places} places taken', {
                  taken: event.entrantCount,
                  places: event.places,
                })
          }
          end={
            requests > 0 ? (
              <Tag
                tone="ball"
                label={t('{count, plural, one {# request} other {# requests}}', {
                  count: requests,
                })}
              />
            ) : undefined
          }
          onPress={() => navigation.navigate('Entrants', { id })}
        />
        {isOrganiser && event.status !== 'finished' && (
          <ItemRow
            icon={plusBox}
            title={t('Add a category')}
            onPress={() => navigation.navigate('NewCategory', { id })}
          />
        )}
      </Panel>
      {isOrganiser && <EventLinks event={event} />}
      <EventFacts event={event} />
      {organiser && contact && !isOrganiser && (
        <Panel>
          <ItemRow person={organiser} title={t('Contact the organiser')} detail={organiser.name} />
          <ContactButtons contact={contact} subject={event.name} />
        </Panel>
      )}
      {!isOrganiser && <EventLinks event={event} />}
      <PublicLink event={event} />
    </>
  );
}
