import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import type { Network, NetworkStatus } from '@sitecairn/capture-core';
import { reportError } from '../errors';
import { watchForeground } from './app-activity';

/** Both app shells allow 20 requests a host. */
const UPLOAD_SLOTS = 16;

function statusOf({ type, isConnected, isInternetReachable }: NetInfoState): NetworkStatus {
  return {
    // On Android a kind of link that the library does not know is never "connected".
    online: isConnected === true || isInternetReachable === true,
    wifi: type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet,
  };
}

/** What tells one connection from another. Signal strength and 4G or 5G are no part of it. */
function linkOf(state: NetInfoState): string {
  if (!statusOf(state).online) return 'none';
  return state.type === NetInfoStateType.wifi ? `wifi ${state.details.ipAddress}` : state.type;
}

function isNews(before: NetInfoState, now: NetInfoState): boolean {
  // Android says when a link begins to carry traffic, as after a Wi-Fi login page.
  const cameAlive = !before.isInternetReachable && now.isInternetReachable === true;
  return cameAlive || linkOf(before) !== linkOf(now);
}

export function createNetwork(): Network {
  NetInfo.configure({
    // The library would otherwise poll an address of Google's.
    reachabilityShouldRun: () => false,
    // Android's own verdict still comes through, without first being joined to the previous state.
    useNativeReachability: false,
  });

  return {
    uploadSlots: UPLOAD_SLOTS,
    watch(onChange) {
      let latest: NetInfoState | undefined;
      let watching = true;
      const unsubscribe = NetInfo.addEventListener((state) => {
        const before = latest;
        latest = state;
        if (watching && (!before || isNews(before, state))) onChange(statusOf(state));
      });
      // iOS does not tell a suspended app of changes.
      const unwatch = watchForeground((foreground) => {
        if (foreground) NetInfo.refresh().catch(reportError);
      });
      return () => {
        watching = false;
        unsubscribe();
        unwatch();
      };
    },
  };
}
