/** The three kinds of perk, each a list under the same header. */
import { courtsApi } from '@core/api/courts';
import { perksApi } from '@core/api/club/perks';
import { LEAGUE_FEE_DISCOUNT_PERCENT, PARTNER_DISCOUNT_PERCENT } from '@core/club';
import { writeHourlyPrice } from '@core/courts';
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import { LEAGUE_FORMATS } from '@core/tournament';
import sale from '@iconify-icons/mdi/sale';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount, useServerList } from '@/hooks';
import { openPath } from '@/navigation/openPath';
import { dotted, formatDay } from '@/services/format';
import { Column, ListFrame, Panel, AppText } from '../../common';
import CourtRow from '../../courts/CourtRow';
import BrandPerkTile from './BrandPerkTile';
import MemberPrice from './MemberPrice';

interface Props {
  title: string;
  actions: ReactNode;
  header: ReactNode;
}

export function PartnerCourts(frame: Props): ReactNode {
  const navigation = useNavigation();
  const { city } = useAccount();
  return (
    <ListFrame
      {...frame}
      source={useServerList(courtsApi.list, { query: { isPartner: true } })}
      keyOf={({ id }) => id}
      empty={{
        icon: sale,
        title: t('No partner courts in {city} yet', { city: city.name }),
        message: t('Any court’s manager can become a partner. Ask yours.'),
        action: { label: t('See all courts'), onPress: () => openPath('/courts') },
      }}
      renderItem={(court) => (
        <Panel tight>
          <CourtRow court={court} onPress={() => navigation.navigate('Court', { id: court.id })}>
            <MemberPrice
              full={court.price}
              percent={PARTNER_DISCOUNT_PERCENT}
              format={writeHourlyPrice}
            />
          </CourtRow>
        </Panel>
      )}
    />
  );
}

export function PartnerTournaments({ header, ...frame }: Props): ReactNode {
  const navigation = useNavigation();
  const offers = useServerList(perksApi.tournaments, {});
  const leagueFee = offers.firstPage?.leagueFee;
  return (
    <ListFrame
      {...frame}
      header={
        <>
          {header}
          {leagueFee && (
            <Panel
              onPress={() => navigation.navigate('NewTournament', { format: LEAGUE_FORMATS[0] })}
            >
              <Column>
                <AppText variant="titleMedium">
                  {t('{percent}% off organising a league', {
                    percent: LEAGUE_FEE_DISCOUNT_PERCENT,
                  })}
                </AppText>
                <MemberPrice full={leagueFee} percent={LEAGUE_FEE_DISCOUNT_PERCENT} />
              </Column>
            </Panel>
          )}
        </>
      }
      source={offers}
      keyOf={({ id }) => id}
      empty={{
        icon: sale,
        title: t('No partner tournaments are open'),
        action: { label: t('See all tournaments'), onPress: () => openPath('/tournaments') },
      }}
      renderItem={({ id, name, sport, startDay, venue, fee, isEarly }) => (
        <Panel onPress={() => navigation.navigate('Tournament', { id })}>
          <Column>
            <AppText variant="titleMedium">{name}</AppText>
            <AppText tone="muted">
              {dotted(isEarly && t('Early access'), SPORT_NAMES[sport], formatDay(startDay), venue)}
            </AppText>
            {fee?.amount ? <MemberPrice full={fee} percent={PARTNER_DISCOUNT_PERCENT} /> : null}
          </Column>
        </Panel>
      )}
    />
  );
}

export function BrandPerks(frame: Props): ReactNode {
  return (
    <ListFrame
      {...frame}
      source={useServerList(perksApi.list, { query: {} })}
      keyOf={({ id }) => id}
      empty={{
        icon: sale,
        title: t('No brand offers right now'),
        message: t('New ones show here as soon as they start.'),
      }}
      renderItem={(perk) => <BrandPerkTile perk={perk} />}
    />
  );
}
