/** What a link shows, to its sender and to whoever opens it. */
import type { LinkPreview } from '@core/api/links';
import { guestNote, linkInvitation, linkPlace } from '@core/links';
import { compact } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { AppText, Column, CourtBanner } from '../common';

interface Props {
  preview: LinkPreview;
}

export default function LinkBanner({ preview }: Props): ReactNode {
  const { event, what, when } = preview;
  const details = compact([event && what, when, linkPlace(preview), guestNote(preview)]);
  return (
    <CourtBanner>
      <Column gap="xs">
        <AppText tone="onCourtMuted">{linkInvitation(preview)}</AppText>
        <AppText variant="titleLarge" tone="onCourt" role="heading" aria-level={2}>
          {event?.name ?? what}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} tone="onCourt">
            {detail}
          </AppText>
        ))}
      </Column>
    </CourtBanner>
  );
}
