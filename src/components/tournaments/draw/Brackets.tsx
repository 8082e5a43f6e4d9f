/** The knockout and, where there is one, its consolation draw. */
import type { Tournament } from '@core/api/tournamentShapes';
import { t, translatedTable } from '@core/language';
import { involves, type DrawView } from '@core/tournament';
import { useState, type ReactNode } from 'react';
import { myEntryIds } from '@/services/tournaments/entries';
import { AppText, ChipChoices, Heading, optionsFrom } from '../../common';
import Bracket from './Bracket';
import FixtureTile from './FixtureTile';

interface Props {
  event: Tournament;
  view: DrawView;
}

const STAGE_NAMES = translatedTable(() => ({
  knockout: t('Main draw'),
  consolation: t('Consolation'),
}));

export default function Brackets({ event, view }: Props): ReactNode {
  const consolation = view.fixtures.filter(({ stage }) => stage === 'consolation');
  const thirdPlace = view.fixtures.find(({ stage }) => stage === 'third-place');
  const [shown, setShown] = useState<keyof typeof STAGE_NAMES>(() =>
    consolation.some((fixture) => involves(fixture, myEntryIds(event)))
      ? 'consolation'
      : 'knockout',
  );
  return (
    <>
      {consolation.length > 0 && (
        <ChipChoices
          inline
          label={t('Show')}
          options={optionsFrom(STAGE_NAMES)}
          value={shown}
          onChange={setShown}
        />
      )}
      <Bracket
        key={shown}
        event={event}
        rounds={view.rounds.filter(({ stage }) => stage === shown)}
      />
      {shown === 'consolation' && (
        <AppText tone="muted">
          {t('For all who lose the first match that they play. A bye or a walkover isn’t a match.')}
        </AppText>
      )}
      {shown === 'knockout' && thirdPlace && (
        <>
          <Heading>{thirdPlace.name}</Heading>
          <FixtureTile event={event} fixture={thirdPlace} />
        </>
      )}
    </>
  );
}
