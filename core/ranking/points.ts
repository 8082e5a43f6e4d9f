import { mean } from 'es-toolkit/math';
import { CLASS_FLOORS, classAbove, classForPoints, type RankClass } from './classes';

export const WIN_POINTS = 30;
const HIGHER_CLASS_BONUS = 10;
export const LOSS_POINTS = 5;

/** A pair's class comes from its mean points. */
export function classOfSide(playersPoints: number[]): RankClass {
  return classForPoints(mean(playersPoints));
}

export function pointsForWin(ownClass: RankClass, opposingClass: RankClass): number {
  return WIN_POINTS + (opposingClass < ownClass ? HIGHER_CLASS_BONUS : 0);
}

export interface ClassProgress {
  nextClass: RankClass;
  pointsToGo: number;
  /** Without counting on a bonus. */
  winsToGo: number;
  /** How much of the present class lies behind, from 0 to 1. */
  share: number;
}

/** The way to the next class; null in Class 1. */
export function classProgress(points: number): ClassProgress | null {
  const rankClass = classForPoints(points);
  const nextClass = classAbove(rankClass);
  if (!nextClass) return null;
  const pointsToGo = CLASS_FLOORS[nextClass] - points;
  return {
    nextClass,
    pointsToGo,
    winsToGo: Math.ceil(pointsToGo / WIN_POINTS),
    share: 1 - pointsToGo / (CLASS_FLOORS[nextClass] - CLASS_FLOORS[rankClass]),
  };
}
