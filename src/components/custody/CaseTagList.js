import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { isCaseClosed } from "../../../domain/caseStatus";
import { getNextCustodyStep } from "../../../domain/custody/rules";
import {
  describeTag,
  describeWhereabouts,
  formatTagCode,
  getTagIcon,
  isOnBody,
} from "../../../domain/custody/tags";
import { joinDetails } from "../../../domain/joinDetails";
import ActionSheet from "../common/ActionSheet";
import Card from "../common/Card";
import DetailRow from "../common/DetailRow";
import EmptyState from "../common/EmptyState";
import MenuRow from "../common/MenuRow";
import SectionLabel from "../common/SectionLabel";
import TagSheet from "./TagSheet";

const STEPS = {
  assign: { route: "AssignTag", icon: "tag-plus-outline", label: "Tag the decedent or an item" },
  disposition: {
    route: "RecordDisposition",
    icon: "flower-outline",
    label: "Record the disposition",
  },
  send: { route: "SendToCremation", icon: "clipboard-check-outline", label: "Send to cremation" },
  receive: { route: "ReceiveRemains", icon: "archive-outline", label: "Receive cremated remains" },
};

const CLOSED_MESSAGE = "Nothing is tagged on this case.";
const OPEN_MESSAGE = "Tag the decedent and each belonging to record where they are.";

/** The case's tags, with the ways to add one and the next step towards disposition. */
const CaseTagList = ({ caseSummary, tags }) => {
  const navigation = useNavigation();
  const [selectedCode, setSelectedCode] = useState(null);
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const isEditable = !isCaseClosed(caseSummary);
  const nextStep = isEditable && getNextCustodyStep(caseSummary, tags);

  const toAction = ({ route, icon, label }) => ({
    icon,
    label,
    onPress: () => navigation.navigate(route, { caseId: caseSummary.id }),
  });

  const assignAction = toAction(STEPS.assign);
  // Remains cannot be received while the decedent is here, so there is nothing to choose.
  const isDecedentHere = tags.find(isOnBody)?.status === "inCare";

  return (
    <>
      <SectionLabel
        action={
          isEditable && {
            label: "Add",
            "aria-label": "Add to tracking",
            onPress: isDecedentHere ? assignAction.onPress : () => setIsAddSheetOpen(true),
          }
        }
      >
        Tags
      </SectionLabel>
      <Card hasRows>
        {tags.length === 0 && (
          <EmptyState
            isCompact
            icon="tag-outline"
            tone={isEditable ? "primary" : "neutral"}
            title={isEditable ? "No tags yet" : "No tags"}
            message={isEditable ? OPEN_MESSAGE : CLOSED_MESSAGE}
            action={isEditable && { ...assignAction, label: "Assign tag" }}
          />
        )}
        {tags.map((tag) => (
          <DetailRow
            key={tag.id}
            icon={getTagIcon(tag)}
            iconColor={tag.isInCare ? "primary" : "textSecondary"}
            label={joinDetails([describeTag(tag), formatTagCode(tag.code)])}
            value={describeWhereabouts(tag)}
            onPress={() => setSelectedCode(tag.code)}
          />
        ))}
        {nextStep && <MenuRow {...toAction(STEPS[nextStep])} />}
      </Card>
      <ActionSheet
        isOpen={isAddSheetOpen}
        title="Add to tracking"
        actions={[STEPS.assign, STEPS.receive].map(toAction)}
        onClose={() => setIsAddSheetOpen(false)}
      />
      {selectedCode && (
        <TagSheet isInCase code={selectedCode} onClose={() => setSelectedCode(null)} />
      )}
    </>
  );
};

export default CaseTagList;
