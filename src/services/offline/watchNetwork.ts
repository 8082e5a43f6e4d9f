import NetInfo from '@react-native-community/netinfo';
import { useConnection } from '@/stores/connection';
import { onAppStateChange } from '../device/appState';

// By default it asks a third party whether the internet is there. Our own server's answers say more.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back whenever a connection is worth trying: on a new network, or on return to the app. */
export function watchNetwork(onChance: () => void): () => void {
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    const hasNetwork = isConnected !== false;
    useConnection.setState({ hasNetwork });
    if (hasNetwork) onChance();
  });
  const stopAppState = onAppStateChange((isInFront) => {
    if (!isInFront) return;
    // iOS reports no change of network to an app in the background.
    void NetInfo.refresh();
    onChance();
  });
  return () => {
    stopNetwork();
    stopAppState();
    useConnection.setState({ hasNetwork: true });
  };
}
