import type { LinkKind } from '@core/links';
import { drawTarget } from './draw';
import { eventTarget } from './event';
import { matchTarget } from './match';
import { profileTarget } from './profile';
import { resultTarget } from './result';
import type { LoadTarget } from './target';

export const TARGETS: Record<LinkKind, LoadTarget> = {
  profile: profileTarget,
  match: matchTarget,
  event: eventTarget,
  result: resultTarget,
  draw: drawTarget,
};
