import { useState } from "react";

import SelectField from "../../common/SelectField";
import ChangeSheet from "../../sync/ChangeSheet";

const HINTS = {
  conflict: "Changed by someone else. Choose what to keep first.",
  failed: "Your last change was not accepted. Review it first.",
};

/** Replaces the input of a field that the blocked queue `entry` edits, and opens that entry. */
const BlockedInput = ({ label, entry }) => {
  const [selectedId, setSelectedId] = useState(null);

  return (
    <>
      <SelectField
        label={label}
        value="Review"
        icon="alert-circle-outline"
        hint={HINTS[entry.state]}
        onPress={() => setSelectedId(entry.mutation.id)}
      />
      <ChangeSheet entries={[entry]} mutationId={selectedId} onClose={() => setSelectedId(null)} />
    </>
  );
};

export default BlockedInput;
