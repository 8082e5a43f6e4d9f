/** Draws endless movements, with a stroke or without, from the captures and the posed player. */
import { STROKE_TYPES, type StrokeType } from '@core/mirror/strokes';
import type { SwingClass } from '@core/mirror/swings/features';
import { groupBy, range } from 'es-toolkit';
import { replay, withOtherHand, type Body, type Motion, type Vector } from './body';
import { posedFootwork } from './footwork';
import { posedGesture } from './gestures';
import type { Recording, Take } from './motionCapture';
import { posedServe } from './posedServe';
import { POSED_TYPES, posedStroke } from './posedStrokes';
import { anyOf, around, byWeight, happens, within } from './random';
import { isBackhandVolley, looksLikeSlices, sliced } from './slices';
import { atAnotherTempo, onOtherLegs, reaching, shortened } from './variations';

export interface Movement {
  label: SwingClass;
  motion: Motion;
  /** Degrees round the player from which it is filmed. */
  side: number;
  /** Told when the network takes it for something else. */
  onMistaken?: () => void;
}

interface IdleMoment {
  frames: Body[];
  frame: number;
  side: number;
  isMirrored: boolean;
}

const IDLE_FRAMES = 40;
const MISTAKES_KEPT = 1500;

const fromBehind = (): number => around(happens(0.25) ? 30 : 17);

function anyStrokeOf({ frames, strokes }: Take): Motion {
  return replay(frames, anyOf(strokes));
}

function asInMatch(label: StrokeType, recorded: Motion, ballSide: number): Movement {
  let motion = recorded;
  if (label !== 'serve' && happens(0.45)) motion = reaching(motion, ballSide);
  if (happens(0.6))
    motion = onOtherLegs(
      motion,
      happens(0.5) ? posedFootwork() : posedStroke(ballSide < 0 ? 'backhand' : 'forehand'),
    );
  return {
    label,
    motion: atAnotherTempo(motion, label === 'volley' ? 35 : 130),
    side: fromBehind(),
  };
}

function posed(label: SwingClass, motion: Motion): Movement {
  return { label, motion: atAnotherTempo(motion, 0), side: fromBehind() };
}

function idleFrames({ frames, strokes, unclear }: Take): { frames: Body[]; frame: number }[] {
  return range(frames.length)
    .filter((frame) => [...strokes, ...unclear].every((at) => Math.abs(at - frame) >= IDLE_FRAMES))
    .map((frame) => ({ frames, frame }));
}

export function movementSource(takes: Take[], everyday: Recording<Vector>[]): () => Movement {
  const takesByType = groupBy(
    takes.filter((take) => !looksLikeSlices(take)),
    ({ type }) => type,
  );
  const backhandVolleys = takes.filter(isBackhandVolley);
  const betweenStrokes = takes.flatMap(idleFrames);
  const offCourt = everyday.flatMap(({ frames }) => frames.map((_, frame) => ({ frames, frame })));
  /** Hard negatives: the latest moments that were taken for strokes, which are shown again. */
  const mistakes: IdleMoment[] = [];

  function captured(type: StrokeType): Movement {
    const take = anyOf(takesByType[type]);
    const isOnLeft = type === 'backhand' || backhandVolleys.includes(take);
    return asInMatch(type, anyStrokeOf(take), isOnLeft ? -1 : 1);
  }

  function idle(moment: IdleMoment): Movement {
    const motion = atAnotherTempo(replay(moment.frames, moment.frame), 0);
    return {
      label: 'none',
      motion: moment.isMirrored ? withOtherHand(motion) : motion,
      side: moment.side + around(10),
      onMistaken() {
        if (mistakes.push(moment) > MISTAKES_KEPT) mistakes.shift();
      },
    };
  }

  const anyMoment = (moments: typeof offCourt): IdleMoment => ({
    ...anyOf(moments),
    side: happens(0.6) ? within(-180, 180) : fromBehind(),
    isMirrored: happens(0.5),
  });

  function gesture(): Movement {
    const { frames, frame, side } = anyMoment(offCourt);
    const motion = happens(0.3)
      ? onOtherLegs(posedGesture(), replay(frames, frame))
      : posedGesture();
    return { label: 'none', motion: happens(0.3) ? withOtherHand(motion) : motion, side };
  }

  const kinds: [weight: number, draw: () => Movement][] = [
    [44, () => captured(anyOf(STROKE_TYPES))],
    [5, () => asInMatch('backhand', sliced(anyStrokeOf(anyOf(backhandVolleys))), -1)],
    ...POSED_TYPES.map((type): (typeof kinds)[number] => [6, () => posed(type, posedStroke(type))]),
    [1, () => asInMatch('volley', shortened(anyStrokeOf(anyOf(takesByType.forehand))), 1)],
    [2, () => asInMatch('volley', shortened(anyStrokeOf(anyOf(takesByType.volley))), 0)],
    [4, () => posed('serve', posedServe())],
    [6, gesture],
    [10, () => posed('none', posedFootwork())],
    [5, () => idle(anyMoment(betweenStrokes))],
    [14, () => idle(anyMoment(offCourt))],
    [7, () => idle(anyOf(mistakes) ?? anyMoment(offCourt))],
  ];
  return () => byWeight(kinds)();
}
