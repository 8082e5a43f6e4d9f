import { expect, test } from 'vitest';
import { classForPoints, classOfSide, classProgress, pointsForWin, seasonTotal } from '.';

test('classes begin at 100, 250, 400 and 600 points', () => {
  const points = [0, 99, 100, 249, 250, 399, 400, 599, 600, 5000];
  expect(points.map(classForPoints)).toEqual([5, 5, 4, 4, 3, 3, 2, 2, 1, 1]);
});

test('only a win over a higher class earns the bonus', () => {
  expect([pointsForWin(4, 3), pointsForWin(5, 1), pointsForWin(3, 3), pointsForWin(1, 5)]).toEqual([
    40, 40, 30, 30,
  ]);
});

test('a pair has the class of its mean points', () => {
  expect([classOfSide([0, 195]), classOfSide([0, 200])]).toEqual([5, 4]);
});

test('the progress counts whole wins to the next class', () => {
  expect(classProgress(0)).toEqual({ nextClass: 4, pointsToGo: 100, winsToGo: 4, share: 0 });
  expect(classProgress(500)).toEqual({ nextClass: 1, pointsToGo: 100, winsToGo: 4, share: 0.5 });
  expect(classProgress(395)).toMatchObject({ nextClass: 2, pointsToGo: 5, winsToGo: 1 });
  expect(classProgress(600)).toBeNull();
});

test('a season counts the best four results against each opponent or pair', () => {
  const against = (opponents, ...earned) =>
    earned.map((points, month) => ({
      opponentIds: [...opponents],
      playedOn: `2026-0${month + 1}-01`,
      hasWon: points > 5,
      points,
    }));
  const results = [...against('xy', 5, 30, 30, 30, 30), ...against('yx', 40), ...against('xz', 5)];
  const total = { points: 40 + 3 * 30 + 5, lastWinOn: '2026-04-01', won: 5, lost: 2 };
  expect(seasonTotal(results)).toEqual(total);
  expect(seasonTotal(results.toReversed())).toEqual(total);
});
