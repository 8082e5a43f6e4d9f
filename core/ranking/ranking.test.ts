import { expect, test } from 'vitest';
import { classForPoints, classOfSide, climbFrom, pointsForWin } from '.';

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

test('the climb counts whole wins to the next class', () => {
  expect(climbFrom(0)).toEqual({ nextClass: 4, pointsToGo: 100, winsToGo: 4, share: 0 });
  expect(climbFrom(500)).toEqual({ nextClass: 1, pointsToGo: 100, winsToGo: 4, share: 0.5 });
  expect(climbFrom(395)).toMatchObject({ nextClass: 2, pointsToGo: 5, winsToGo: 1 });
  expect(climbFrom(600)).toBeNull();
});
