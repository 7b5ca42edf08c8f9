import NetInfo from "@react-native-community/netinfo";

// The default reachability check polls a third-party host; sync's own requests tell us enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

function convertNetInfoState({ isConnected, details }) {
  // `isConnected` is null until the system has answered.
  return { isOnline: isConnected !== false, isMetered: details?.isConnectionExpensive === true };
}

export const network = {
  getState: async () => convertNetInfoState(await NetInfo.fetch()),
  /** Calls `listener({ isOnline, isMetered })` on each change. Returns the unsubscribe function. */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(convertNetInfoState(state)))
};
