import { describeMismatch } from "../../../domain/custody/caseText";
import { formatTagCode } from "../../../domain/custody/tags";
import ActionButton from "../common/ActionButton";
import AlertBanner from "../common/AlertBanner";
import FieldFrame from "../common/FieldFrame";

/** The cremation checklist's first step. `result` is from `useIdentityCheck`, or null. */
const ChecklistScanField = ({ result, error, onScan }) =>
  result?.isMatch ? (
    <AlertBanner
      isAnnounced
      tone="success"
      icon="check-circle"
      title="Match"
      message={`Tag ${formatTagCode(result.code)}`}
    />
  ) : (
    <FieldFrame error={error}>
      {result && (
        <AlertBanner
          isAnnounced
          icon="close-octagon"
          title="Not a match"
          message={`Stop and check. ${describeMismatch(result)}`}
        />
      )}
      <ActionButton
        variant="tonal"
        icon="barcode-scan"
        label="Scan the decedent’s tag"
        onPress={onScan}
      />
    </FieldFrame>
  );

export default ChecklistScanField;
