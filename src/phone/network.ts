import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/types/system.types';

// By default netinfo polls a Google URL on iOS. Configuring drops listeners, so it comes first.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  watchConnection: (onChange) =>
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected === true)),
};
