/** Reads the Tennis-MoCap recordings, and marks their strokes, which come without times. */
import { RIGHT, WRIST } from '@core/mirror/pose/skeleton';
import type { Hand, StrokeType } from '@core/mirror/strokes';
import { clamp, sumBy } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { Body, Vector } from './body';

const PLAYERS_LEFT_OUT = 3;

export interface Recording<Joint> {
  label: string;
  frames: Joint[][];
}

interface PoseFile<Joint> {
  hand: Hand;
  recordings: Recording<Joint>[];
}

export interface Take {
  type: StrokeType;
  hand: Hand;
  frames: Body[];
  /** The frames in which the racket meets the ball. */
  strokes: number[];
  /** Lesser forward swings, which may or may not be strokes. */
  unclear: number[];
}

export function readPoseFile<Joint>(path: string): PoseFile<Joint> {
  return JSON.parse(gunzipSync(readFileSync(path)).toString());
}

function speedsTowardNet(frames: Body[], hand: Hand): number[] {
  const wrist = hand === 'right' ? WRIST + RIGHT : WRIST;
  const depthAt = (index: number): number => frames[clamp(index, 0, frames.length - 1)][wrist][2];
  return frames.map((_, index) => Math.max(0, depthAt(index - 2) - depthAt(index + 2)));
}

/** The files' own `hand` names the tossing arm of two players, so it is worked out again. */
function racketHand({ recordings }: PoseFile<Vector>): Hand {
  const drive = (hand: Hand): number =>
    sumBy(
      recordings.flatMap(({ frames }) => speedsTowardNet(frames, hand)),
      (speed) => speed ** 2,
    );
  return drive('left') > drive('right') ? 'left' : 'right';
}

const PEAK_REACH_FRAMES = 22;

/** A stroke is a peak of the wrist's forward speed, over half as high as the take's second highest. */
function markStrokes(frames: Body[], hand: Hand): Pick<Take, 'strokes' | 'unclear'> {
  const speeds = speedsTowardNet(frames, hand);
  const peaks = [...speeds.keys()].filter((at) =>
    speeds
      .slice(Math.max(0, at - PEAK_REACH_FRAMES), at + PEAK_REACH_FRAMES)
      .every((speed, offset) =>
        offset < Math.min(at, PEAK_REACH_FRAMES) ? speed < speeds[at] : speed <= speeds[at],
      ),
  );
  const [, full] = peaks.map((at) => speeds[at]).sort((a, b) => b - a);
  return {
    strokes: peaks.filter((at) => speeds[at] >= 0.55 * full),
    unclear: peaks.filter((at) => speeds[at] < 0.55 * full && speeds[at] >= 0.4 * full),
  };
}

function takesOf(path: string): Take[] {
  const file = readPoseFile<Vector>(path);
  const hand = racketHand(file);
  return file.recordings.map(({ label, frames }) => ({
    type: (label === 'smash' ? 'serve' : label) as StrokeType,
    hand,
    frames,
    ...markStrokes(frames, hand),
  }));
}

/** The last players are never trained on, so that the shipped model can be measured on them. */
export function readMotionCapture(folder: string): { training: Take[]; leftOut: Take[] } {
  const players = readdirSync(join(folder, 'mocap'))
    .sort()
    .map((name) => takesOf(join(folder, 'mocap', name)));
  return {
    training: players.slice(0, -PLAYERS_LEFT_OUT).flat(),
    leftOut: players.slice(-PLAYERS_LEFT_OUT).flat(),
  };
}
