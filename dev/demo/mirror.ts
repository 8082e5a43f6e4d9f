import type { Stroke, StrokeType } from '@core/mirror/strokes';
import type { Context } from '@server/context';
import { saveSession } from '@server/mirror/sessions';
import { dayIn, daysAfter, instantAt } from '@core/time';
import { addMinutes } from 'date-fns/addMinutes';
import { milliseconds } from 'date-fns/milliseconds';
import { randomUUID } from 'node:crypto';
import type { Cast } from './cast';
import { chance } from './chance';

function rallyStroke(): StrokeType {
  const roll = chance.float();
  if (roll < 0.1) return 'volley';
  return roll < 0.45 ? 'backhand' : 'forehand';
}

/** Points with a rest between them, served in every other spell of five minutes. */
function madeUpStrokes(minutes: number): Stroke[] {
  const strokes: Stroke[] = [];
  for (
    let t = 20_000;
    t < milliseconds({ minutes: minutes - 1 });
    t += chance.int(12_000, 45_000)
  ) {
    const isServing = Math.floor(t / milliseconds({ minutes: 5 })) % 2 === 1;
    const length = chance.int(1, chance.int(2, 11));
    for (let hit = 0; hit < length; hit++, t += chance.int(2400, 3400)) {
      strokes.push({ t, type: hit === 0 && isServing ? 'serve' : rallyStroke() });
    }
  }
  return strokes;
}

export async function addDemoMirror(ctx: Context, { player, member, youth }: Cast): Promise<void> {
  for (const { id, city } of [player, member, youth]) {
    for (const daysAgo of [2, 6, 11, 18, 27]) {
      const day = daysAfter(dayIn(city.timeZone, ctx.now), -daysAgo);
      const startedAt = addMinutes(instantAt(city.timeZone, day, '17:30'), chance.int(0, 90));
      const minutes = chance.int(25, 75);
      await saveSession(ctx, id, randomUUID(), {
        startedAt: startedAt.toISOString(),
        endedAt: addMinutes(startedAt, minutes).toISOString(),
        strokes: madeUpStrokes(minutes),
        hadMicrophone: true,
        micGaps: chance.int(0, 1),
        troubleMs: daysAgo === 6 ? { unseen: milliseconds({ minutes: 7 }) } : {},
      });
    }
  }
}
