import NetInfo from "@react-native-community/netinfo";

export const createConnectivity = () => {
  // The reachability check polls a Google address. Laurel's own requests are the better evidence.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while unknown, which must not prevent a request.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
};
