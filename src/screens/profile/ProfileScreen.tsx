/** The Profile tab: who I am, and the way into everything that is mine. */
import { t } from '@core/language';
import { SPORT_NAMES } from '@core/profile';
import cog from '@iconify-icons/mdi/cog-outline';
import pencil from '@iconify-icons/mdi/pencil-outline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import SignOutAction from '@/components/accounts/SignOutAction';
import ClubEntry from '@/components/club/ClubEntry';
import { Action, ItemRow, PageFrame, Panel } from '@/components/common';
import CourtsMenu from '@/components/courts/CourtsMenu';
import InvitesMenu from '@/components/invites/InvitesMenu';
import MatchesMenu from '@/components/matches/MatchesMenu';
import PlayerRecord from '@/components/matches/PlayerRecord';
import MirrorMenu from '@/components/mirror/MirrorMenu';
import ProfileHero from '@/components/profile/ProfileHero';
import TournamentsMenu from '@/components/tournaments/TournamentsMenu';
import OversightMenu from '@/components/youth/OversightMenu';
import { useAccount } from '@/hooks';
import { dotted } from '@/services/format';

export default function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <PageFrame>
      <Panel>
        <ProfileHero
          person={account}
          detail={dotted(account.town.name, ...account.sports.map((sport) => SPORT_NAMES[sport]))}
        />
        <Action
          kind="tonal"
          icon={pencil}
          label={t('Edit profile')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Panel>
      {account.isPlayer && (
        <>
          <Panel tight>
            <MatchesMenu />
            <InvitesMenu />
            <MirrorMenu />
          </Panel>
          <PlayerRecord playerId={account.id} />
        </>
      )}
      <ClubEntry />
      <Panel tight>
        <CourtsMenu />
        <TournamentsMenu />
        <OversightMenu />
        <ItemRow icon={cog} title={t('Settings')} onPress={() => navigation.navigate('Settings')} />
      </Panel>
      <SignOutAction />
    </PageFrame>
  );
}
