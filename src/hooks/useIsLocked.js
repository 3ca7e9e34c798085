import { createContext, useContext } from "react";

export const IsLockedContext = createContext(false);

/** True for a component that the lock screen covers. */
export const useIsLocked = () => useContext(IsLockedContext);
