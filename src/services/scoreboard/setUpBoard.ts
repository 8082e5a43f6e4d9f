import { t } from '@core/language';
import { ask } from '@/stores/prompts';
import { useScoreboard, type ScoredMatch } from '@/stores/scoreboard';
import { dotted } from '../format';
import { begunBoard, startBoard } from './board';
import { formatPlayers, formatSets } from './words';

/** Puts a match on the scoreboard, unless it is there already or the user keeps the one that is. */
export async function setUpBoard(match: ScoredMatch): Promise<void> {
  const begun = begunBoard(useScoreboard.getState());
  if (!begun) return startBoard(match);
  if (match.key && match.key === begun.match.key) return;
  const mayReplace = await ask({
    title: t('Replace the match on your scoreboard?'),
    message: dotted(formatPlayers(begun), formatSets(begun)),
    confirmLabel: t('Start a new one'),
    cancelLabel: t('Go back to it'),
    isDestructive: true,
  });
  if (mayReplace) startBoard(match);
}
