import { useNavigation } from "@react-navigation/native";

import { describeTag, describeWhereabouts } from "../../../domain/custody/tags";
import { formatZoned } from "../../../domain/zonedTime";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import ActionButton from "../common/ActionButton";
import DetailRow from "../common/DetailRow";

const getLabel = (tag, timeZone) => {
  if (!tag) return "Whereabouts";
  const formatDay = (epochMs) => formatZoned(epochMs, timeZone, "MMM d");
  if (!tag.isInCare) return `${describeTag(tag)} · ${formatDay(tag.lastScanAt)}`;
  const state = tag.isCrematedRemains ? "Cremated remains in our care" : "In our care";
  return `${state} since ${formatDay(tag.inCareSinceAt)}`;
};

/** `tag` is undefined before the decedent is tagged. `isAwaitingRemoval` offers to tag them. */
const WhereaboutsRow = ({ caseId, tag, isAwaitingRemoval }) => {
  const navigation = useNavigation();
  const openCase = useOpenCase();
  const { timeZone } = useOrganisation();
  const tagButton = (
    <ActionButton
      variant="tonal"
      isCompact
      label="Assign tag"
      onPress={() => navigation.navigate("AssignTag", { caseId })}
    />
  );
  return (
    <DetailRow
      icon="map-marker-outline"
      label={getLabel(tag, timeZone)}
      value={tag && describeWhereabouts(tag)}
      blankText="Not tagged"
      onPress={() => openCase(caseId, "tracking")}
      trailing={isAwaitingRemoval ? tagButton : null}
    />
  );
};

export default WhereaboutsRow;
