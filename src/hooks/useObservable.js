import { useSyncExternalStore } from "react";

export const useObservable = ({ subscribe, getSnapshot }) =>
  useSyncExternalStore(subscribe, getSnapshot);
