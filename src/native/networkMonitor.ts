import NetInfo from '@react-native-community/netinfo'

import type { NetworkMonitor } from '@/shared/device'

// The default reachability probe polls a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false })

export const networkMonitor: NetworkMonitor = {
  // isConnected is null while the state is unknown.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
}
