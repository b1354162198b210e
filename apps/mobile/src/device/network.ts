import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // Left on, NetInfo would probe a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
