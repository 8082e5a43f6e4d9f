/** Home: five tabs between the green header and the net. */
import { t, translatedTable } from '@core/language';
import accountCircle from '@iconify-icons/mdi/account-circle';
import accountSearch from '@iconify-icons/mdi/account-search';
import mapMarkerRadius from '@iconify-icons/mdi/map-marker-radius';
import podium from '@iconify-icons/mdi/podium';
import tournament from '@iconify-icons/mdi/tournament';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { paperIcon } from '@/components/common';
import HeaderStrips from '@/components/home/HeaderStrips';
import NetFooter from '@/components/shell/NetFooter';
import TabHeader from '@/components/shell/TabHeader';
import { useAccount } from '@/hooks';
import FindPlayersScreen from '../players/FindPlayersScreen';
import Gate from './Gate';
import { laterScreen } from './laterScreen';
import type { TabParams } from '@/navigation/types';

const Tabs = createBottomTabNavigator<TabParams>();

const CourtsScreen = laterScreen('Courts');
const TournamentsScreen = laterScreen('Tournaments');
const RankingScreen = laterScreen('Ranking');
const ProfileScreen = laterScreen('Profile');

const TAB_TITLES = translatedTable((): Record<keyof TabParams, string> => ({
  Players: t('Players'),
  Courts: t('Courts'),
  Tournaments: t('Tournaments'),
  Ranking: t('Ranking'),
  Profile: t('Profile'),
}));

// eslint-disable-next-line letcord/translated-text -- names of routes
const PLAYERS_ONLY: (keyof TabParams)[] = ['Players', 'Ranking'];

function TabPage({ name, children }: { name: keyof TabParams; children: ReactNode }): ReactNode {
  // A browser would still tab through the controls of a page that lies underneath.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.page, isHidden && styles.hidden]}>
      <TabHeader title={TAB_TITLES[name]}>
        <HeaderStrips tab={name} />
      </TabHeader>
      <Gate access={PLAYERS_ONLY.includes(name) ? 'player' : 'active'}>{children}</Gate>
    </View>
  );
}

export default function HomeTabs(): ReactNode {
  const { isPlayer } = useAccount();
  return (
    <Tabs.Navigator
      initialRouteName={isPlayer ? 'Players' : 'Profile'}
      backBehavior="history"
      tabBar={(props) => <NetFooter {...props} />}
      screenOptions={({ route }) => ({ headerShown: false, title: TAB_TITLES[route.name] })}
      screenLayout={({ route, children }) => <TabPage name={route.name}>{children}</TabPage>}
    >
      <Tabs.Screen
        name="Players"
        component={FindPlayersScreen}
        options={{ tabBarIcon: paperIcon(accountSearch) }}
      />
      <Tabs.Screen
        name="Courts"
        component={CourtsScreen}
        options={{ tabBarIcon: paperIcon(mapMarkerRadius) }}
      />
      <Tabs.Screen
        name="Tournaments"
        component={TournamentsScreen}
        options={{ tabBarIcon: paperIcon(tournament) }}
      />
      <Tabs.Screen
        name="Ranking"
        component={RankingScreen}
        options={{ tabBarIcon: paperIcon(podium) }}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={{ tabBarIcon: paperIcon(accountCircle) }}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, hidden: { display: 'none' } });
