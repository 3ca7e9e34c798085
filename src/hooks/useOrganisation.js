import { createContext, useContext } from "react";

export const OrganisationContext = createContext(null);

/** The selected organisation's document. */
export const useOrganisation = () => useContext(OrganisationContext);
