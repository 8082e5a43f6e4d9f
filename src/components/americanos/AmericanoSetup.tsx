/** A new Americano's players and rules. With four players known, it needs nothing but Start. */
import type { AmericanoForm } from '@core/api/americanos';
import type { Person } from '@core/api/fields';
import { t } from '@core/language';
import { SPORT_NAMES, type Sport } from '@core/profile';
import {
  courtsFor,
  MOST_PLAYERS,
  MOST_ROUNDS,
  PLAYERS_ON_COURT,
  POINT_TOTALS,
  readNames,
  ROTATING_FORMAT_NAMES,
  rotatingFormatOf,
  startAmericano,
  USUAL_POINT_TOTAL,
  usualRoundCount,
} from '@core/tournament/americano';
import check from '@iconify-icons/mdi/check';
import plus from '@iconify-icons/mdi/plus';
import { StackActions, useNavigation } from '@react-navigation/native';
import { shuffle, uniq, xor } from 'es-toolkit/array';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactNode } from 'react';
import { useLeaveGuard, useTask } from '@/hooks';
import { listCandidates, type Candidate } from '@/services/americanos/candidates';
import { sendStart } from '@/services/americanos/outboxes';
import { toPlayer } from '@/services/americanos/unsent';
import {
  Action,
  AppText,
  ChipChoices,
  optionsFrom,
  PageFrame,
  Panel,
  Segments,
  Stepper,
  TextField,
} from '../common';

interface Props {
  gameId: string | null;
  people: Person[];
  /** The first is chosen. */
  sports: Sport[];
}

type Settings = Pick<AmericanoForm, 'sport' | 'format' | 'pointTotal' | 'courts' | 'roundCount'>;

function formOf(settings: Settings, gameId: string | null, playing: Candidate[]): AmericanoForm {
  // By lot, so that the same group doesn't get the same pairs every week.
  const players = shuffle(playing).map(({ name, userId }) => ({ id: randomUUID(), name, userId }));
  const [{ matches }] = startAmericano(settings, players.map(toPlayer)).rounds;
  return { ...settings, id: randomUUID(), gameId, players, firstRound: matches };
}

function whyNotStart(count: number): string | null {
  if (count > MOST_PLAYERS) return t('At most {most} can play.', { most: MOST_PLAYERS });
  if (count >= PLAYERS_ON_COURT) return null;
  return t('Add {count, plural, one {# more player} other {# more players}}', {
    count: PLAYERS_ON_COURT - count,
  });
}

export default function AmericanoSetup({ gameId, people, sports }: Props): ReactNode {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const [switched, setSwitched] = useState<string[]>([]);
  const [chosen, setChosen] = useState<Partial<Settings>>({});
  const choose = (change: Partial<Settings>): void => setChosen({ ...chosen, ...change });

  const { names, problems } = readNames(typed);
  const candidates = listCandidates(people, names);
  // A line that may not be a player plays only once it is tapped, and any other until it is.
  const playing = candidates.filter(({ key, doubt }) => switched.includes(key) === Boolean(doubt));
  const playingKeys = playing.map(({ key }) => key);
  const doubts = candidates.filter(({ key, doubt }) => doubt && !playingKeys.includes(key));

  const mostCourts = courtsFor(playing.length);
  const courts = Math.min(chosen.courts ?? mostCourts, mostCourts);
  const settings: Settings = {
    sport: sports[0],
    format: 'americano',
    pointTotal: USUAL_POINT_TOTAL,
    roundCount: usualRoundCount(playing.length, courts),
    ...chosen,
    courts,
  };

  const [startedId, setStartedId] = useState<string>();
  const start = useTask(() => sendStart(formOf(settings, gameId, playing)), {
    onDone: setStartedId,
  });
  useLeaveGuard(typed.trim() !== '' && !startedId);
  // In an effect, so that the guard has lifted even when an offline start is done at once.
  useEffect(() => {
    if (startedId) navigation.dispatch(StackActions.replace('Americano', { id: startedId }));
  }, [navigation, startedId]);
  const obstacle = whyNotStart(playing.length);

  return (
    <PageFrame
      title={t('New Americano')}
      footer={
        <Action
          kind="ball"
          label={obstacle ?? t('Start with {count} players', { count: playing.length })}
          disabled={obstacle !== null}
          isBusy={start.isBusy}
          onPress={start.run}
        />
      }
    >
      <Segments
        label={t('Format')}
        options={optionsFrom(ROTATING_FORMAT_NAMES)}
        value={settings.format}
        onChange={(format) => choose({ format })}
      />
      <AppText tone="muted" centred>
        {rotatingFormatOf(settings).describe()}
      </AppText>
      <Panel>
        <TextField
          multiline
          numberOfLines={typed.split('\n').length + 1}
          label={gameId ? t('Anyone else?') : t('Who else plays?')}
          placeholder={t('A name to a line, or paste the list from your chat')}
          autoCapitalize="words"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          hint={uniq(problems).join(' ')}
        />
        <ChipChoices
          label={t('Players')}
          options={candidates.map(({ key, name }) => ({
            value: key,
            label: name,
            icon: playingKeys.includes(key) ? check : plus,
          }))}
          value={playingKeys}
          onChange={(keys) => setSwitched(xor(switched, xor(keys, playingKeys)))}
        />
        {doubts.length > 0 && (
          <AppText variant="bodySmall" tone="muted">
            {t('Lines that may be a title, a repeat or a reserve are left out. Tap one to add it.')}
          </AppText>
        )}
      </Panel>
      <Panel>
        {sports.length > 1 && (
          <ChipChoices
            label={t('Sport')}
            options={optionsFrom(SPORT_NAMES, sports)}
            value={settings.sport}
            onChange={(sport) => choose({ sport })}
          />
        )}
        <ChipChoices
          label={t('Points in a match')}
          options={POINT_TOTALS.map((value) => ({ value, label: String(value) }))}
          value={settings.pointTotal}
          onChange={(pointTotal) => choose({ pointTotal })}
        />
        <Stepper
          label={t('Courts')}
          min={1}
          max={mostCourts}
          value={courts}
          onChange={(count) => choose({ courts: count })}
        />
        <Stepper
          label={t('Rounds')}
          min={1}
          max={MOST_ROUNDS}
          value={settings.roundCount}
          onChange={(roundCount) => choose({ roundCount })}
        />
      </Panel>
    </PageFrame>
  );
}
