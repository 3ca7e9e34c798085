import { createListenerSet } from "./listenerSet.js";

export const createFakeAppState = () => {
  const listeners = createListenerSet();
  return { subscribe: listeners.subscribe, setState: listeners.emit };
};
