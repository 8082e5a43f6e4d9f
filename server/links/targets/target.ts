import { Refusal } from '@core/api/errors';
import type { Acceptance, LinkPreview } from '@core/api/links';
import { t } from '@core/language';
import type { Viewer } from '../../accounts/viewer';
import type { Context } from '../../context';
import type { Link } from '../../visibility/tables';

/** What a link leads to, as it stands now. */
export interface Target {
  /** The player, match or event that the app opens in the end. */
  opensId: string;
  /** Where the subject is part of a whole that has one link: the whole's id. */
  subjectId?: string;
  /** Accounts that are in it already. */
  memberIds: string[];
  /** Besides the sender, those with whom a block hides the link. */
  fellowIds?: string[];
  /** For a claim: the guest's name, or null once the place is no longer a guest's. */
  guestName?: string | null;
  closedReason?: string | null;
  shown: Pick<LinkPreview, 'sport' | 'what'> &
    Partial<Omit<LinkPreview, 'kind' | 'sender' | 'closedReason' | 'opensId'>>;
  /** Takes its own locks, and checks again whatever may have changed before it had them. */
  accept: (viewer: Viewer, acceptance: Acceptance) => Promise<void>;
}

export type Subject = Pick<Link, 'kind' | 'subjectId' | 'position'>;

/** Refuses unless the subject is this sender's to share. */
export type LoadTarget = (
  ctx: Context,
  sender: Viewer,
  subject: Subject,
  reader: Viewer | null,
) => Promise<Target>;

/** The same for a link that is wrong, replaced, used or behind a block. */
export const deadLink = (): Refusal =>
  new Refusal('not_found', t('This link no longer works. Ask for a new one.'));
