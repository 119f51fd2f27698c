import NetInfo from '@react-native-community/netinfo';
import {createNetwork} from '../network';

jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn(), addEventListener: jest.fn()}));

const API_BASE_URL = 'http://127.0.0.1:8080';

test('checks reachability against our own server', () => {
  createNetwork(API_BASE_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({reachabilityUrl: `${API_BASE_URL}/reachability`}),
  );
});

test.each([
  [
    {type: 'wifi', isConnected: true, isInternetReachable: null},
    {isOnline: true, isWifi: true},
  ],
  [
    {type: 'wifi', isConnected: true, isInternetReachable: false},
    {isOnline: false, isWifi: true},
  ],
  [
    {type: 'cellular', isConnected: true, isInternetReachable: true},
    {isOnline: true, isWifi: false},
  ],
  [
    {type: 'none', isConnected: false, isInternetReachable: false},
    {isOnline: false, isWifi: false},
  ],
])('reports %j as %j', (netInfoState, expectedState) => {
  NetInfo.addEventListener.mockImplementation((handleState) => handleState(netInfoState));
  const listener = jest.fn();

  createNetwork(API_BASE_URL).subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expectedState);
});
