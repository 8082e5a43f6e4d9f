/** When a match is, and its weather. */
import type { Invite } from '@core/api/invites';
import { t } from '@core/language';
import { formatLevelRange } from '@core/profile';
import { contestName } from '@core/ranking';
import { dayIn } from '@core/time';
import type { ReactNode } from 'react';
import { useAccount } from '@/hooks';
import { dotted } from '@/services/format';
import { formatGenderRule, formatWeekly } from '@/services/invites/gameWords';
import { formatSkipped } from '@/services/invites/skippedWeeks';
import { formatStart } from '@/services/invites/words';
import { Column, CourtBanner, Row, AppText } from '../../common';
import DayForecast from '../../courts/DayForecast';
import InviteStatusTag from '../InviteStatusTag';

interface Props {
  invite: Invite;
  now: Date;
}

export default function InviteBanner({ invite, now }: Props): ReactNode {
  const { city, court, opening, startsAt } = invite;
  return (
    <CourtBanner>
      <Column gap="xs">
        <AppText tone="onCourtMuted">
          {dotted(
            contestName(invite),
            opening && formatLevelRange(opening),
            opening && formatGenderRule(opening.genderRule),
          )}
        </AppText>
        <AppText variant="headlineSmall" tone="onCourt" role="heading" aria-level={2}>
          {formatStart(invite, useAccount().city.timeZone)}
        </AppText>
        <AppText tone="onCourtMuted">
          {dotted(court?.name ?? t('No court chosen'), invite.town.name)}
        </AppText>
        {opening?.weekly && (
          <AppText tone="onCourtMuted">
            {dotted(formatWeekly(opening.weekly), formatSkipped(opening.weekly))}
          </AppText>
        )}
      </Column>
      {court?.isListed && (
        <DayForecast onCourt courtId={court.id} day={dayIn(city.timeZone, startsAt)} />
      )}
      <Row wrap>
        <InviteStatusTag invite={invite} now={now} />
      </Row>
    </CourtBanner>
  );
}
