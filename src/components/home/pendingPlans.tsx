/** Matches that are coming, that ask for an answer or a score, or that a visitor might want. */
import { travelApi } from '@core/api/club/travel';
import { gamesApi } from '@core/api/games';
import { scheduleApi } from '@core/api/schedule';
import { awaitsMyAnswer, inviteLink, plannedLink } from '@core/invites';
import { t } from '@core/language';
import { contestName } from '@core/ranking';
import { nextMatch } from '@core/schedule';
import { firstName } from '@core/text';
import airplane from '@iconify-icons/mdi/airplane';
import calendarClock from '@iconify-icons/mdi/calendar-clock';
import calendarQuestion from '@iconify-icons/mdi/calendar-question-outline';
import pencilPlus from '@iconify-icons/mdi/pencil-plus-outline';
import { useNavigation } from '@react-navigation/native';
import { useAccount, useAction, useServerData, useServerList } from '@/hooks';
import { useScoresDue } from '@/hooks/invites/useScoresDue';
import { useNow } from '@/hooks/useNow';
import { openPath } from '@/navigation/openPath';
import { dotted, formatDays } from '@/services/format';
import { formatRoom } from '@/services/invites/gameWords';
import { logScoreOf } from '@/services/invites/logScore';
import { isOfGroup } from '@/services/invites/openMatch';
import { sayWhereIStand } from '@/services/invites/sayWhereIStand';
import { formatEventAndPlace, formatStart, formatStartAndCompany } from '@/services/invites/words';
import { Action } from '../common';
import InOrOut from '../invites/game/InOrOut';
import ScoreActions from '../invites/ScoreActions';
import type { Pending } from './pending';

export function useNextMatch(): Pending | undefined {
  const { city } = useAccount();
  const match = nextMatch(useServerData(scheduleApi.list, {}).data?.items ?? [], useNow());
  if (!match) return undefined;
  return {
    id: match.id,
    icon: calendarClock,
    title: formatStartAndCompany(match, city.timeZone),
    detail: formatEventAndPlace(match) || contestName(match),
    onPress: () => openPath(plannedLink(match)),
  };
}

/** About the soonest game that I haven't answered. */
export function useGameQuestion(): Pending[] {
  const { city } = useAccount();
  const now = useNow();
  const game = useServerData(gamesApi.mine, {})
    .data?.items.filter(isOfGroup)
    .find((own) => awaitsMyAnswer(own, now));
  if (!game) return [];
  return [
    {
      id: game.id,
      icon: calendarQuestion,
      title: t('Are you playing?'),
      detail: dotted(
        formatStart(game, city.timeZone),
        game.court?.name ?? contestName(game),
        formatRoom(game.opening),
      ),
      onPress: () => openPath(inviteLink(game.id)),
      answers: <InOrOut game={game} onAnswered={() => sayWhereIStand(game.id)} />,
    },
  ];
}

/** About the latest match whose score nobody has logged. */
export function useScoreQuestion(): Pending[] {
  const { city } = useAccount();
  const match = useScoresDue(useNow()).at(0);
  const skip = useAction(scheduleApi.skipScore);
  if (!match) return [];
  return [
    {
      id: match.id,
      icon: pencilPlus,
      title: t('How did it go?'),
      detail: formatStartAndCompany(match, city.timeZone),
      onPress: () => logScoreOf(match),
      answers: (
        <>
          <ScoreActions invite={match} label={t('Add the score')} />
          <Action
            kind="quiet"
            label={t('Skip')}
            isBusy={skip.isBusy}
            onPress={() => skip.run({ params: { id: match.id } })}
          />
        </>
      ),
    },
  ];
}

/** Tells a member that other members are coming to town. */
export function useVisitor(): Pending[] {
  const navigation = useNavigation();
  const { isMember } = useAccount();
  const [next, ...later] =
    useServerList(travelApi.visitors, { query: {} }, { enabled: isMember }).items ?? [];
  if (!isMember || !next) return [];
  return [
    {
      id: 'visitor',
      icon: airplane,
      title: t('{name} is visiting', { name: firstName(next.player.name) }),
      detail: dotted(
        formatDays(next.firstDay, next.lastDay),
        later.length > 0 && t('More to come'),
      ),
      onPress: () => navigation.navigate('Travel', { view: 'visitors' }),
    },
  ];
}
