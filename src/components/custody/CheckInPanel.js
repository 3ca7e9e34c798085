import { useRef, useState } from "react";

import { checkInRecord } from "../../../domain/custody/records";
import { isChecklistRequiredAt, listLocations } from "../../../domain/custody/rules";
import { describeTag, isOnBody } from "../../../domain/custody/tags";
import { formatPersonName } from "../../../domain/personName";
import { MAX_COMPACT_FONT_SCALE } from "../../constants/theme";
import { useAdapters } from "../../hooks/useAdapters";
import { useOrganisation } from "../../hooks/useOrganisation";
import { useSaveAction } from "../../hooks/useSaveAction";
import { checkInTag } from "../../services/scanEvents";
import ActionButton from "../common/ActionButton";
import { showToast } from "../common/showToast";
import AuthorNote from "./AuthorNote";
import LocationField from "./LocationField";

// The current location is the least likely destination.
const moveToEnd = (locations, lastLocation) => [
  ...locations.filter((location) => location !== lastLocation),
  ...locations.filter((location) => location === lastLocation),
];

const getButtonLabel = (location, isChecklistRequired) => {
  if (isChecklistRequired) return "Continue to cremation checklist";
  return location ? `Check in at ${location}` : "Check in";
};

/** One tap chooses the location and a second records it. A crematory calls `onOpenChecklist`. */
const CheckInPanel = ({ tag, caseSummary, onCheckedIn, onOpenChecklist }) => {
  const organisation = useOrganisation();
  const { haptics } = useAdapters();
  const runSave = useSaveAction();
  const [input, setInput] = useState("");
  const [error, setError] = useState(null);
  // A double tap must record one entry.
  const isSubmittedRef = useRef(false);
  const location = input.trim();
  const isChecklistRequired = isChecklistRequiredAt(organisation, tag, location);

  const changeLocation = (nextInput) => {
    setInput(nextInput);
    setError(null);
  };

  const saveCheckIn = async () => {
    const result = checkInRecord.parseChanges({ code: tag.code, location }, {}, { organisation });
    if (!result.success) {
      setError(result.issues[0].message);
      return;
    }
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    isSubmittedRef.current = await runSave((session) =>
      checkInTag(session, caseSummary, result.data),
    );
    if (!isSubmittedRef.current) return;
    const subject = isOnBody(tag) ? formatPersonName(caseSummary) : describeTag(tag);
    showToast({ tone: "success", title: `Checked in at ${location}`, message: subject });
    onCheckedIn();
    await haptics.notifySuccess();
  };

  return (
    <>
      <LocationField
        label="Check in at…"
        locations={moveToEnd(listLocations(organisation, caseSummary), tag.lastLocation)}
        value={input}
        error={error}
        isInSheet
        onChange={changeLocation}
      />
      <ActionButton
        label={getButtonLabel(location, isChecklistRequired)}
        maxFontScale={MAX_COMPACT_FONT_SCALE}
        onPress={isChecklistRequired ? () => onOpenChecklist(location) : saveCheckIn}
      />
      <AuthorNote />
    </>
  );
};

export default CheckInPanel;
