import { useState } from "react";

import AlertBanner from "../../common/AlertBanner";
import FieldFrame from "../../common/FieldFrame";
import ChangeSheet from "../../sync/ChangeSheet";

const BANNERS = {
  conflict: { tone: "warning", message: "Changed by someone else" },
  failed: { tone: "error", message: "Your change was not accepted" },
};

/** Replaces the input of a field that the blocked queue `entry` edits, and opens that entry. */
const BlockedInput = ({ label, error, entry }) => {
  const [selectedId, setSelectedId] = useState(null);

  return (
    <>
      <FieldFrame label={label} error={error}>
        <AlertBanner
          {...BANNERS[entry.state]}
          action={{
            label: "Review",
            "aria-label": `Review ${label}`,
            onPress: () => setSelectedId(entry.mutation.id),
          }}
        />
      </FieldFrame>
      <ChangeSheet entries={[entry]} mutationId={selectedId} onClose={() => setSelectedId(null)} />
    </>
  );
};

export default BlockedInput;
