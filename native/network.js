import NetInfo from '@react-native-community/netinfo';

export function createNetwork(apiBaseUrl) {
  // The library's default reachability address is a Google host.
  NetInfo.configure({reachabilityUrl: `${apiBaseUrl}/reachability`, reachabilityMethod: 'GET'});
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({isConnected, isInternetReachable, type}) =>
        listener({isOnline: isConnected !== false && isInternetReachable !== false, isWifi: type === 'wifi'}),
      ),
  };
}
