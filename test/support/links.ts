import { linksApi } from '@core/api/links';
import type { LinkKind } from '@core/links';
import type { TestUser } from './server';

export function linkTo(sender: TestUser, kind: LinkKind, { id }: { id: string }, position = 0) {
  return sender.call(linksApi.own, { params: { kind, id }, query: { position } });
}

export function previewFor(reader: Pick<TestUser, 'call'>, { code }: { code: string }) {
  return reader.call(linksApi.preview, { params: { code } });
}

export function follow(
  player: TestUser,
  { code, preview: { version } }: { code: string; preview: { version: number } },
  answers = {},
) {
  return player.call(linksApi.accept, { params: { code }, body: { version, ...answers } });
}
