/** Proposes the next round's boxes, with who goes up and down, and starts it. */
import { drawsApi } from '@core/api/tournamentDraws';
import type { Tournament } from '@core/api/tournamentShapes';
import { t } from '@core/language';
import { dayIn } from '@core/time';
import {
  addsRounds,
  currentRound,
  FEWEST_ENTRANTS,
  formatOf,
  isUnplayed,
  movesBetween,
  proposeDeadline,
  proposeNextRound,
  type ScheduledDraw,
} from '@core/tournament';
import accountPlus from '@iconify-icons/mdi/account-plus-outline';
import flagCheckered from '@iconify-icons/mdi/flag-checkered';
import { useState, type ReactNode } from 'react';
import {
  Action,
  Callout,
  ItemRow,
  PageFrame,
  Panel,
  StatusMessage,
  Tag,
  WhenField,
} from '@/components/common';
import DrawPreview from '@/components/tournaments/draw/DrawPreview';
import { MOVE_ICONS, MOVE_NAMES } from '@/components/tournaments/draw/moves';
import SwapPrompt from '@/components/tournaments/draw/SwapPrompt';
import LeavingSwitch from '@/components/tournaments/entries/LeavingSwitch';
import OrganiserFrame from '@/components/tournaments/OrganiserFrame';
import { useAction } from '@/hooks';
import { useSwaps } from '@/hooks/tournaments/useSwaps';
import type { ScreenProps } from '@/navigation/types';
import { drawViewOf } from '@/services/tournaments/drawView';
import { playsNextRound } from '@/services/tournaments/rounds';

interface Props extends Pick<ScreenProps<'NextRound'>, 'navigation'> {
  event: Tournament;
  draw: ScheduledDraw;
}

function LeaveOut({ id, entryId }: { id: string; entryId: string }): ReactNode {
  const save = useAction(drawsApi.setLeaving);
  return (
    <Action
      grow
      kind="tonal"
      label={t('Leave out')}
      isBusy={save.isBusy}
      onPress={() => save.run({ params: { id, entryId }, body: { isLeaving: true } })}
    />
  );
}

function RoundStarter({ event, draw, navigation }: Props): ReactNode {
  const { id, entries } = event;
  const today = dayIn(event.timeZone, new Date());
  const view = drawViewOf(event);
  // Fixed as the screen opens, so that a round started elsewhere isn't followed by yet another.
  const [round] = useState(currentRound(draw) + 1);
  const [lastDay, setLastDay] = useState(() => proposeDeadline(draw, today));
  const swaps = useSwaps(
    proposeNextRound(
      draw,
      entries.filter(playsNextRound).map((entry) => entry.id),
    ),
  );
  const { order, pickedId } = swaps;
  const start = useAction(drawsApi.startRound, {
    onDone: () => navigation.popTo('Tournament', { id, view: 'groups' }),
  });

  const before = view.groups.map(({ rows }) => rows.map((row) => row.id));
  const moves = movesBetween(before, formatOf(event).plan(order, event).groups);
  const unplayed = view.fixtures.filter(isUnplayed).length;
  const logged = event.matches.filter(
    (match) => match.logged && isUnplayed(view.fixtures[match.no]),
  ).length;
  const leavers = entries.filter(({ state, isLeaving }) => state === 'in' && isLeaving);
  const unconfirmed = entries.filter(
    ({ state }) => state === 'asked' || state === 'invited',
  ).length;
  const hasEnough = order.length >= FEWEST_ENTRANTS;

  function noteOf(entryId: string): ReactNode {
    const move = moves.get(entryId);
    if (move)
      return (
        <Tag
          tone={move === 'up' ? 'mint' : 'caution'}
          icon={MOVE_ICONS[move]}
          label={MOVE_NAMES[move]}
        />
      );
    return (
      !before.some((ids) => ids.includes(entryId)) && <Tag tone="ball" label={t('entrant::New')} />
    );
  }

  const footer = pickedId ? (
    <SwapPrompt event={event} swaps={swaps}>
      {draw.entrants.includes(pickedId) && <LeaveOut id={id} entryId={pickedId} />}
    </SwapPrompt>
  ) : (
    <Action
      label={t('Start round {number}', { number: round + 1 })}
      isBusy={start.isBusy}
      onPress={() => start.run({ params: { id, round }, body: { entryIds: order, lastDay } })}
    />
  );

  return (
    <PageFrame title={t('The next round')} footer={hasEnough && footer}>
      {unplayed > 0 && (
        <Callout
          tone="caution"
          text={t(
            '{count, plural, one {# match of this round has no result, and will close as not played.} other {# matches of this round have no result, and will close as not played.}}',
            { count: unplayed },
          )}
        />
      )}
      {logged > 0 && (
        <Callout
          tone="caution"
          text={t(
            'Players have logged {count} of those. Enter what they logged first, so that it counts.',
            { count: logged },
          )}
        />
      )}
      <Panel>
        <WhenField
          label={t('Last day')}
          mode="date"
          min={today}
          value={lastDay}
          onChange={setLastDay}
        />
        <ItemRow
          icon={accountPlus}
          title={t('Add newcomers')}
          detail={
            unconfirmed > 0
              ? t(
                  '{count, plural, one {# entry isn’t confirmed yet.} other {# entries aren’t confirmed yet.}}',
                  { count: unconfirmed },
                )
              : t('They start in the lowest box.')
          }
          onPress={() => navigation.navigate('Entrants', { id })}
        />
      </Panel>
      {hasEnough ? (
        <DrawPreview event={event} swaps={swaps} noteOf={noteOf} />
      ) : (
        <Callout
          tone="caution"
          text={t('A draw needs at least {fewest} confirmed entrants.', {
            fewest: FEWEST_ENTRANTS,
          })}
        />
      )}
      {leavers.length > 0 && (
        <Panel title={t('Leaving after this round')}>
          {leavers.map((entry) => (
            <LeavingSwitch key={entry.id} event={event} entry={entry} label={entry.name} />
          ))}
        </Panel>
      )}
    </PageFrame>
  );
}

export default function NextRoundScreen({
  route,
  navigation,
}: ScreenProps<'NextRound'>): ReactNode {
  const title = t('The next round');
  const toEvent = (): void => navigation.popTo('Tournament', route.params);
  return (
    <OrganiserFrame title={title} id={route.params.id}>
      {(event) =>
        event.draw && event.status === 'running' && addsRounds(event) ? (
          <RoundStarter event={event} draw={event.draw} navigation={navigation} />
        ) : (
          <PageFrame title={title}>
            <StatusMessage
              icon={flagCheckered}
              title={t('There is no round to start')}
              action={{ label: t('See the event'), onPress: toEvent }}
            />
          </PageFrame>
        )
      }
    </OrganiserFrame>
  );
}
