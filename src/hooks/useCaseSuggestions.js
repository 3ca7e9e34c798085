import { useMemo } from "react";

import { useCaseDocuments, useCaseRecord } from "./useDocuments";

/** What a case already holds that its forms can reuse: `{ people, addresses }`. */
export const useCaseSuggestions = (caseId, editedCollection) => {
  const people = useCaseDocuments(caseId, "family");
  const removalAddress = useCaseRecord(caseId, "intake")?.removalAddress;
  const deathAddress = useCaseRecord(caseId, "vitals")?.deathAddress;
  const residenceAddress = useCaseRecord(caseId, "demographics")?.residenceAddress;

  const addresses = useMemo(
    () =>
      [
        { collection: "intake", label: "Removal address", address: removalAddress },
        { collection: "vitals", label: "Address where death occurred", address: deathAddress },
        { collection: "demographics", label: "Home address", address: residenceAddress },
      ].filter(({ collection, address }) => address && collection !== editedCollection),
    [removalAddress, deathAddress, residenceAddress, editedCollection],
  );
  return { people, addresses };
};
