import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a Google address to test reachability. Sync tests it by syncing.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `onConnect` when a connection may have appeared. Returns the unsubscribe function. */
  subscribeToConnect: (onConnect) =>
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected) onConnect();
    }),
};
