/** Changes an open match, for this date and every later one. */
import { gameChanges, gamesApi, type GameChanges } from '@core/api/games';
import { invitesApi } from '@core/api/invites';
import { hostingRefusal, MOST_PLACES } from '@core/invites';
import { t } from '@core/language';
import { wallTimeIn } from '@core/time';
import { StackActions, useNavigation } from '@react-navigation/native';
import { pick, pickBy } from 'es-toolkit/object';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { z } from 'zod';
import {
  Callout,
  EditFrame,
  FieldMessage,
  PageFrame,
  Panel,
  Stepper,
  SubmitAction,
} from '@/components/common';
import FormText from '@/components/common/fields/FormText';
import AdmissionFields from '@/components/invites/compose/AdmissionFields';
import { timeAndCourtOf, whenAndWhere } from '@/components/invites/compose/drafts';
import WeeklySwitch from '@/components/invites/compose/WeeklySwitch';
import WhenAndWhereFields from '@/components/invites/compose/WhenAndWhereFields';
import NotHosting from '@/components/invites/game/NotHosting';
import LevelRangeFields from '@/components/profile/LevelRangeFields';
import { useLeaveGuard, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { useServerForm } from '@/hooks/useServerForm';
import type { ScreenProps } from '@/navigation/types';
import { call } from '@/services/api/client';
import { isOpenMatch, type OpenMatch } from '@/services/invites/openMatch';
import { toast } from '@/stores/prompts';

const screenTitle = (): string => t('Change the game');

const gameDraft = gameChanges
  .omit({ startsAt: true, courtId: true })
  .required()
  .extend(whenAndWhere.shape);
type GameDraft = z.infer<typeof gameDraft>;

function draftOf({ opening, city, startsAt, court, note, version }: OpenMatch): GameDraft {
  const { places, minLevel, maxLevel, admission, genderRule, weekly } = opening;
  return {
    startsAt: weekly ? pick(weekly, ['day', 'time']) : wallTimeIn(city.timeZone, startsAt),
    isWeekly: weekly !== null,
    ...{ court, note, version, places, minLevel, maxLevel, admission, genderRule },
  };
}

/** Only what was changed, or a week that was moved would set the time and court of all the others. */
function changesTo(game: OpenMatch, draft: GameDraft): GameChanges {
  const [before, after] = [draftOf(game), draft].map(({ startsAt, court, ...rest }) => ({
    ...rest,
    ...timeAndCourtOf({ startsAt, court }, game.city.timeZone),
  }));
  return { ...pickBy(after, (value, key) => value !== before[key]), version: draft.version };
}

function GameEditor({ game }: { game: OpenMatch }): ReactNode {
  const navigation = useNavigation();
  const { id, opening } = game;
  const form = useServerForm(gameDraft, draftOf(game), async (draft): Promise<void> => {
    await call(gamesApi.edit, { params: { id }, body: changesTo(game, draft) });
    toast(t('Game changed.'));
    navigation.dispatch(StackActions.popTo('Invite', { id }));
  });
  const { places, minLevel, maxLevel, admission, genderRule, isWeekly, startsAt, note } =
    form.watch();
  useLeaveGuard(note !== game.note && !form.isBusy);

  return (
    <FormProvider {...form}>
      <PageFrame title={screenTitle()} footer={<SubmitAction form={form} label={t('Save')} />}>
        {opening.weekly && <Callout text={t('Changes hold for this week and every later one.')} />}
        <Panel tight>
          <Stepper
            label={t('game::Places')}
            value={places}
            min={Math.max(2, opening.places - opening.placesLeft)}
            max={MOST_PLACES}
            onChange={(count) => form.setValue('places', count)}
          />
          <FieldMessage error={form.formState.errors.places?.message} />
          <LevelRangeFields value={{ minLevel, maxLevel }} onChange={form.setValues} />
          {!opening.weekly && (
            <WeeklySwitch
              startsAt={startsAt}
              value={isWeekly}
              onChange={(repeats) => form.setValue('isWeekly', repeats)}
            />
          )}
          <AdmissionFields value={{ admission, genderRule }} onChange={form.setValues} />
        </Panel>
        {opening.isGroup && (
          <WhenAndWhereFields city={game.city} sport={game.sport} playerIds={[]} match={game} />
        )}
        <FormText control={form.control} name="note" label={t('Note (optional)')} />
      </PageFrame>
    </FormProvider>
  );
}

export default function EditGameScreen({ route }: ScreenProps<'EditGame'>): ReactNode {
  const now = useNow();
  return (
    <EditFrame
      title={screenTitle()}
      source={useServerData(invitesApi.get, { params: route.params })}
    >
      {(game) =>
        isOpenMatch(game) && !hostingRefusal(game, now) ? (
          <GameEditor key={game.id} game={game} />
        ) : (
          <PageFrame title={screenTitle()}>
            <NotHosting invite={game} now={now} />
          </PageFrame>
        )
      }
    </EditFrame>
  );
}
