/** One court: its photos, weather, contact, place, hours and reviews. */
import { courtsApi } from '@core/api/courts';
import { PLANNED_MATCH_DAYS, type CourtStatus } from '@core/courts';
import { t, translatedTable } from '@core/language';
import calendarPlus from '@iconify-icons/mdi/calendar-plus';
import eyeOffOutline from '@iconify-icons/mdi/eye-off-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Action, AppText, Callout, DetailFrame, StatTiles } from '@/components/common';
import ClaimPanel from '@/components/courts/detail/ClaimPanel';
import ContactPanel from '@/components/courts/detail/ContactPanel';
import CourtActions from '@/components/courts/detail/CourtActions';
import CourtAlbum from '@/components/courts/detail/CourtAlbum';
import CourtFacts from '@/components/courts/detail/CourtFacts';
import ForecastPanel from '@/components/courts/detail/ForecastPanel';
import VisitPanels from '@/components/courts/detail/VisitPanels';
import LatestReviews from '@/components/courts/reviews/LatestReviews';
import RatingsPanel from '@/components/courts/reviews/RatingsPanel';
import { useAccount, useServerData } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';

const UNLISTED_NOTES: Partial<Record<CourtStatus, string>> = translatedTable(() => ({
  hidden: t('This court is hidden. Players can’t find it until it is published.'),
  paused: t('Players can’t find this court while its manager’s account is blocked.'),
  removed: t('We took this court down. Write to us if that was a mistake.'),
}));

export default function CourtScreen({ route }: ScreenProps<'Court'>): ReactNode {
  const navigation = useNavigation();
  const { id, sport } = route.params;
  const { pool, isPlayer } = useAccount();
  return (
    <DetailFrame
      title={t('Court')}
      source={useServerData(courtsApi.get, { params: { id } })}
      actions={(court) => <CourtActions court={court} />}
      footer={({ status }) =>
        isPlayer &&
        status === 'published' && (
          <Action
            icon={calendarPlus}
            label={t('Invite to play here')}
            onPress={() => navigation.navigate('NewInvite', { courtId: id, sport })}
          />
        )
      }
    >
      {(court) => (
        <>
          <Callout tone="caution" icon={eyeOffOutline} text={UNLISTED_NOTES[court.status]} />
          <CourtAlbum court={court} />
          <CourtFacts court={court} />
          <ContactPanel court={court} />
          {court.plannedMatches && (
            <StatTiles
              stats={[
                { value: court.plannedMatches.coming, label: t('Matches planned here') },
                {
                  value: court.plannedMatches.recent,
                  label: t('In the last {days} days', { days: PLANNED_MATCH_DAYS }),
                },
              ]}
            />
          )}
          <ForecastPanel court={court} />
          <VisitPanels court={court} />
          <RatingsPanel court={court} />
          {pool === 'adult' && court.ratingCount > 0 && <LatestReviews court={court} />}
          {pool === 'adult' && !court.hasManager && court.status === 'published' && (
            <ClaimPanel court={court} />
          )}
          {court.credit ? (
            <AppText centred variant="bodySmall" tone="muted">
              {t('Source: {credit}', { credit: court.credit })}
            </AppText>
          ) : null}
        </>
      )}
    </DetailFrame>
  );
}
