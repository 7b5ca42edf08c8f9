const EVENT_NAMES = ["online", "offline"];

function readNetworkState() {
  return { isOnline: navigator.onLine, isMetered: false };
}

// NetInfo's web build ignores these events in browsers that have `navigator.connection`.
export const network = {
  getState: async () => readNetworkState(),
  subscribe(listener) {
    const notifyListener = () => listener(readNetworkState());
    EVENT_NAMES.forEach((name) => window.addEventListener(name, notifyListener));
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, notifyListener));
  }
};
