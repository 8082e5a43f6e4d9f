/** Home's lines about my next match, and about the last one whose score is missing. */
import type { Invite } from '@core/api/invites';
import { scheduleApi } from '@core/api/schedule';
import { nextMatch } from '@core/schedule';
import calendarClock from '@iconify-icons/mdi/calendar-clock';
import close from '@iconify-icons/mdi/close';
import scoreboard from '@iconify-icons/mdi/scoreboard-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useAction, useServerData } from '@/hooks';
import { useNow } from '@/hooks/useNow';
import { dotted } from '@/services/format';
import { logScoreOf } from '@/services/invites/logScore';
import { formatCompany, formatKind, formatStart } from '@/services/invites/words';
import { useColors } from '@/theme';
import { Column, IconAction, Row } from '../common';
import HeaderStrip from '../shell/HeaderStrip';
import { useScoresDue } from './useScoresDue';

export default function NextMatchStrip(): ReactNode {
  const navigation = useNavigation();
  const { onCourt } = useColors();
  const { city } = useAccount();
  const now = useNow();
  const next = nextMatch(useServerData(scheduleApi.list, {}).data?.items ?? [], now);
  const due = useScoresDue(now);
  const skip = useAction(scheduleApi.skipScore);
  const mayBeOver = due.some(({ id }) => id === next?.id);
  const played = due.find(({ id }) => id !== next?.id);
  const summary = (match: Invite): string =>
    dotted(formatStart(match, city.timeZone), formatCompany(match));

  return (
    <>
      {next && (
        <HeaderStrip
          icon={calendarClock}
          title={summary(next)}
          detail={mayBeOver ? 'Finished? Add the score' : (next.court?.name ?? formatKind(next))}
          onPress={() =>
            mayBeOver ? logScoreOf(next) : navigation.navigate('Invite', { id: next.id })
          }
        />
      )}
      {played && (
        <Row gap="xs">
          <Column grow>
            <HeaderStrip
              icon={scoreboard}
              title="Add the score"
              detail={summary(played)}
              onPress={() => logScoreOf(played)}
            />
          </Column>
          <IconAction
            icon={close}
            color={onCourt}
            label="Skip this score"
            onPress={() => skip.run({ params: { id: played.id } })}
          />
        </Row>
      )}
    </>
  );
}
