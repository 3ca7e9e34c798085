import NetInfo from "@react-native-community/netinfo";
import { createConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %p is reported as isOnline %p", (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

test("turns the library's reachability requests off", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
