import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo would probe a third party's server. It is set once, since each call drops every listener.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
