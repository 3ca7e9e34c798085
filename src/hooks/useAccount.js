import { createContext, useContext } from "react";

import { useIsLocked } from "./useIsLocked";
import { useObservable } from "./useObservable";

export const AccountStoreContext = createContext(null);

/** The account store's state and actions, and `isLocked`. */
export const useAccount = () => {
  const { state, actions } = useContext(AccountStoreContext);
  return { ...useObservable(state), ...actions, isLocked: useIsLocked() };
};
