/** A match in a history, with the points that it gave or the state that it is in. */
import type { MatchSummary } from '@core/api/matchShapes';
import { t } from '@core/language';
import { outcomeOf, stands } from '@core/matches';
import noteText from '@iconify-icons/mdi/note-text-outline';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';
import { SvgIcon, AppText } from '../common';
import MatchStatusTag from './MatchStatusTag';
import ResultTile from './ResultTile';

interface Props {
  match: MatchSummary;
  onPress?: () => void;
}

export default function MatchTile({ match, onPress }: Props): ReactNode {
  const colors = useColors();
  const unranked = match.isFriendly ? t('Friendly') : t('Unranked');
  return (
    <ResultTile
      match={match}
      outcome={outcomeOf(match)}
      place={(match.event ?? match.court)?.name}
      onPress={onPress}
      end={
        <>
          {match.hasNote && <SvgIcon icon={noteText} size={16} color={colors.onSurfaceVariant} />}
          {stands(match.status) ? (
            <AppText tone="muted">{match.points ? `+${match.points}` : unranked}</AppText>
          ) : (
            <MatchStatusTag match={match} />
          )}
        </>
      }
    />
  );
}
