import { createContext, useContext } from "react";

export const CurrentUserContext = createContext(null);

/** The signed-in user's document. */
export const useCurrentUser = () => useContext(CurrentUserContext);
