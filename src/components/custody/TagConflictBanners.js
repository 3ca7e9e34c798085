import { useState } from "react";

import { formatTagCode } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useCase } from "../../hooks/useDocuments";
import { useTagConflicts } from "../../hooks/useTags";
import AlertBanner from "../common/AlertBanner";
import TagConflictSheet from "./TagConflictSheet";

const TagConflictBanner = ({ entry }) => {
  const { mutation, result } = entry;
  const caseSummary = useCase(mutation.caseId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = [result.holder.name, caseSummary && formatPersonName(caseSummary)];
  return (
    <>
      <AlertBanner
        icon="tag-off-outline"
        title={`Tag conflict: ${formatTagCode(mutation.changedFields.code)}`}
        message={`Assigned to ${names.filter(Boolean).join(" and to ")}`}
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        action={{ label: "Resolve", onPress: () => setIsSheetOpen(true) }}
      />
      <TagConflictSheet entry={entry} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};

const involvesCase = ({ mutation, result }, caseId) =>
  [mutation.caseId, result.holder.caseId].includes(caseId);

/** This phone's unresolved tag conflicts: all of them, or those that involve `caseId`. */
const TagConflictBanners = ({ caseId }) =>
  (useTagConflicts() ?? [])
    .filter((entry) => !caseId || involvesCase(entry, caseId))
    .map((entry) => <TagConflictBanner key={entry.mutation.id} entry={entry} />);

export default TagConflictBanners;
