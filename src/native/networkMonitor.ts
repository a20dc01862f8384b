import NetInfo from "@react-native-community/netinfo";
import type { NetworkMonitor } from "../dependencies";

// By default NetInfo polls a Google host on iOS. The operating system's link state is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  // An unknown state (null) counts as online, so that it never blocks a search.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
