/** The score's card lasts as long as its match does, also while the user is on another screen. */
import { t } from '@core/language';
import { useScoreboard, type Scoreboard } from '@/stores/scoreboard';
import { dotted } from '../format';
import { openLockScreen, type LockScreenCard } from '../lockScreen';
import { begunBoard, scoreOn } from './board';
import { callsOn, formatPlayers, formatPoints, formatServerOrWinner, formatSets } from './words';

/** Longer than any break between two sets. */
const FRESH_MS = 20 * 60_000;

let shown: { board: Scoreboard; show: ReturnType<typeof openLockScreen> } | null = null;
let openScreens = 0;
let sequence = 0;

function cardOf(board: Scoreboard, phase: LockScreenCard['phase']): LockScreenCard {
  const isOver = scoreOn(board).winner !== null;
  const sets = formatSets(board);
  return {
    sequence: sequence++,
    phase,
    status: formatPlayers(board),
    headline: dotted(sets, !isOver && formatPoints(board)),
    detail: dotted(...callsOn(board), formatServerOrWinner(board)),
    figure: isOver ? sets.split(' ').at(-1)! : formatPoints(board),
  };
}

const openCard = (): ReturnType<typeof openLockScreen> =>
  openLockScreen({
    kind: 'scoreboard',
    name: t('Scoreboard'),
    freshMs: { live: FRESH_MS, paused: FRESH_MS },
    staleStatus: t('Last score'),
    refusal: t('The score can’t show on your lock screen. It is still being kept.'),
  });

function update(): void {
  const board = begunBoard(useScoreboard.getState());
  if (shown && shown.board.id !== board?.id) {
    void shown.show?.(cardOf(shown.board, 'removed'));
    shown = null;
  }
  // A match that was left days ago gets no card until its screen is opened.
  if (!board || (!shown && openScreens === 0)) return;
  shown = { board, show: shown ? shown.show : openCard() };
  void shown.show?.(cardOf(board, openScreens > 0 ? 'live' : 'paused'));
}

useScoreboard.subscribe(update);

/** For the scoreboard's screen to call as it opens. Returns what it calls as it closes. */
export function showScoreOnLockScreen(): () => void {
  openScreens++;
  update();
  return () => {
    openScreens--;
    update();
  };
}
