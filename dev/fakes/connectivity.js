import { createListenerSet } from "./listenerSet.js";

/** Reports a state only; it does not cut the transport. */
export const createFakeConnectivity = () => {
  const listeners = createListenerSet();
  let isOnline = true;
  return {
    subscribe: (listener) => {
      const unsubscribe = listeners.subscribe(listener);
      listener(isOnline);
      return unsubscribe;
    },
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      listeners.emit(isOnline);
    },
  };
};
