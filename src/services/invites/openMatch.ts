/** Tells open matches, and those of a group, from other planned matches. */
import type { Invite } from '@core/api/invites';

export type OpenMatch = Invite & { opening: NonNullable<Invite['opening']> };
export type Participant = Invite['others'][number];

export const isOpenMatch = (invite: Invite): invite is OpenMatch => invite.opening !== null;

export const isOfGroup = (invite: Invite): invite is OpenMatch & { opening: { isGroup: true } } =>
  Boolean(invite.opening?.isGroup);
