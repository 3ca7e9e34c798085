import { describeTag, describeWhereabouts } from "../../../domain/custody/tags";
import { formatZoned } from "../../../domain/zonedTime";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import DetailRow from "../common/DetailRow";

const getLabel = (tag, timeZone) => {
  if (!tag) return "Whereabouts";
  const formatDay = (epochMs) => formatZoned(epochMs, timeZone, "MMM d");
  if (!tag.isInCare) return `${describeTag(tag)} · ${formatDay(tag.lastScanAt)}`;
  const state = tag.isCrematedRemains ? "Cremated remains in our care" : "In our care";
  return `${state} since ${formatDay(tag.inCareSinceAt)}`;
};

/** `tag` is undefined before the decedent is tagged. */
const WhereaboutsRow = ({ caseId, tag }) => {
  const openCase = useOpenCase();
  const { timeZone } = useOrganisation();
  return (
    <DetailRow
      icon="map-marker-outline"
      label={getLabel(tag, timeZone)}
      value={tag && describeWhereabouts(tag)}
      blankText="Not tagged"
      onPress={() => openCase(caseId, "tracking")}
    />
  );
};

export default WhereaboutsRow;
