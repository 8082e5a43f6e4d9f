/** Says so when a time runs into a match that I have already agreed. */
import type { Invite } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import { t } from '@core/language';
import { clashWith } from '@core/schedule';
import calendarAlert from '@iconify-icons/mdi/calendar-alert';
import type { ReactNode } from 'react';
import { useAccount, useServerData } from '@/hooks';
import { formatOtherPlayers, formatStart } from '@/services/invites/words';
import { Callout } from '../common';

interface Props {
  startsAt: string;
  /** The invite or fixture that the time belongs to, which can't clash with itself. */
  match?: OwnMatch;
}

export interface OwnMatch {
  id?: string;
  fixture: { tournamentId: string; no: number } | null;
}

function isSame({ id, fixture }: OwnMatch, other?: OwnMatch): boolean {
  return fixture && other?.fixture
    ? fixture.tournamentId === other.fixture.tournamentId && fixture.no === other.fixture.no
    : id === other?.id;
}

function describeClash(agreed: Invite, homeTimeZone: string): string {
  const when = formatStart(agreed, homeTimeZone);
  return agreed.fixture
    ? t('This clashes with your match in {event}: {when}.', {
        event: agreed.fixture.eventName,
        when,
      })
    : t('This clashes with your match with {names}: {when}.', {
        names: formatOtherPlayers(agreed),
        when,
      });
}

export default function ClashWarning({ startsAt, match }: Props): ReactNode {
  const { city } = useAccount();
  const agreed = useServerData(scheduleApi.list, {}).data?.items ?? [];
  const clash = clashWith(
    agreed.filter((planned) => !isSame(planned, match)),
    { startsAt },
  );
  return (
    <Callout
      tone="caution"
      icon={calendarAlert}
      text={clash && describeClash(clash, city.timeZone)}
    />
  );
}
