import { useNavigation } from "@react-navigation/native";

import { describeTag, describeWhereabouts } from "../../../domain/custody/tags";
import { formatZoned } from "../../../domain/zonedTime";
import { useOpenCase } from "../../hooks/useOpenCase";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useIsNarrow } from "../cases/useIsNarrow";
import ActionButton from "../common/ActionButton";
import DetailRow from "../common/DetailRow";
import IconAction from "../common/IconAction";

const getLabel = (tag, timeZone) => {
  if (!tag) return "Whereabouts";
  const formatDay = (epochMs) => formatZoned(epochMs, timeZone, "MMM d");
  if (!tag.isInCare) return `${describeTag(tag)} · ${formatDay(tag.lastScanAt)}`;
  const state = tag.isCrematedRemains ? "Cremated remains in our care" : "In our care";
  return `${state} since ${formatDay(tag.inCareSinceAt)}`;
};

const MIN_WIDTH_WITH_BUTTON_LABEL = 300;

const AssignTagButton = ({ caseId }) => {
  const navigation = useNavigation();
  const action = {
    label: "Assign tag",
    onPress: () => navigation.navigate("AssignTag", { caseId }),
  };

  return useIsNarrow(MIN_WIDTH_WITH_BUTTON_LABEL) ? (
    <IconAction variant="tonal" icon="tag-plus-outline" iconSize={20} {...action} />
  ) : (
    <ActionButton variant="tonal" isCompact {...action} />
  );
};

/** `tag` is undefined before the decedent is tagged. `isAwaitingRemoval` offers to tag them. */
const WhereaboutsRow = ({ caseId, tag, isAwaitingRemoval }) => {
  const openCase = useOpenCase();
  const { timeZone } = useOrganisation();
  return (
    <DetailRow
      icon="map-marker-outline"
      label={getLabel(tag, timeZone)}
      value={tag && describeWhereabouts(tag)}
      blankText="Not tagged"
      onPress={() => openCase(caseId, "tracking")}
      trailing={isAwaitingRemoval ? <AssignTagButton caseId={caseId} /> : null}
    />
  );
};

export default WhereaboutsRow;
