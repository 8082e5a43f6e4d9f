/** One stack holds every screen, each with an address and Home beneath it. */
import {
  DefaultTheme,
  NavigationContainer,
  useLinkTo,
  type LinkingOptions,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import SignedInServices from '@/components/shell/SignedInServices';
import { AccountContext } from '@/hooks';
import { useLanguageRestart } from '@/hooks/useLanguageRestart';
import { useSession } from '@/stores/session';
import { useTurning } from '@/stores/turning';
import Gate from './Gate';
import { LINK_PREFIX, onPathOpened } from '@/navigation/openPath';
import { SCREENS } from './allRoutes';
import HomeTabs from './HomeTabs';
import { laterScreen } from './laterScreen';
import type { ScreenEntry, ScreenName, StackParams } from '@/navigation/types';

const Stack = createStackNavigator<StackParams>();
const entries = Object.entries(SCREENS) as [ScreenName, ScreenEntry][];
const screens = entries.map(([name, entry]) => ({
  ...entry,
  name,
  screen: (name === 'Home' ? HomeTabs : laterScreen(name, entry.title)) as ComponentType,
}));

const linking: LinkingOptions<StackParams> = {
  // The system hands over https links only for the host that the build names.
  prefixes: [LINK_PREFIX, 'https://*'],
  config: {
    initialRouteName: 'Home',
    screens: {
      ...Object.fromEntries(entries.map(([name, { path }]) => [name, path])),
      Home: {
        path: '',
        screens: {
          Players: 'players',
          Courts: 'courts',
          Tournaments: 'tournaments',
          Ranking: 'ranking',
          Profile: 'profile',
        },
      },
    },
  },
};

function PathOpener(): null {
  const linkTo = useLinkTo();
  useEffect(() => onPathOpened(linkTo), [linkTo]);
  return null;
}

export default function Navigator(): ReactNode {
  const { dark, colors } = useTheme();
  const account = useSession((session) => session.account);
  const [{ locale, initialState }, container] = useLanguageRestart();
  return (
    <NavigationContainer
      key={locale}
      ref={container}
      initialState={initialState}
      linking={linking}
      theme={{
        ...DefaultTheme,
        dark,
        colors: { ...DefaultTheme.colors, background: colors.background },
      }}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Letcord`,
      }}
    >
      <StatusBar style={dark ? 'light' : 'dark'} />
      <View role="main" style={styles.fill}>
        <Stack.Navigator
          initialRouteName="Home"
          screenOptions={{ headerShown: false, cardStyle: styles.fill }}
        >
          {screens.map(({ name, title, access, screen, canTurn = false }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={screen}
              options={{ title: title() }}
              listeners={{ focus: () => useTurning.setState({ canTurn }) }}
              layout={({ children }) => <Gate access={access}>{children}</Gate>}
            />
          ))}
        </Stack.Navigator>
      </View>
      <PathOpener />
      {account && (
        <AccountContext value={account}>
          <SignedInServices key={account.id} />
        </AccountContext>
      )}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
